import * as z from 'zod';
import { fields, inputs } from '#rules';
import { OVERSEERS, STAFF } from '#platform/http/guard.js';
import { FIRST_ID, pageOf, pageQuery } from '#platform/http/paging.js';
import { Counts, Organisation, WorkingHours } from '#platform/http/records.js';
import { addCompany, changeCompany, listOrganisations, setWorkingHours } from './organisations.js';

const WithProgress = Organisation.extend({ counts: Counts, installers: z.number(), workingHours: WorkingHours });

export default function organisationRoutes(app, platform) {
  const response = { 200: Organisation };

  app.get(
    '/organisations',
    { config: OVERSEERS, schema: { querystring: pageQuery(), response: { 200: pageOf(WithProgress) } } },
    ({ account, query }) => listOrganisations(platform, account, { cursor: FIRST_ID, ...query }),
  );

  app.post('/organisations', { config: STAFF, schema: { body: inputs.organisation, response } }, ({ account, body }) =>
    addCompany(platform, account, body),
  );

  app.patch(
    '/organisations/:id',
    { config: STAFF, schema: { params: z.object({ id: fields.id }), body: inputs.organisationChange, response } },
    ({ account, params, body }) => changeCompany(platform, account, params.id, body),
  );

  app.put(
    '/organisations/:id/working-hours',
    {
      config: OVERSEERS,
      schema: { params: z.object({ id: fields.id }), body: inputs.workingHours, response: { 200: WorkingHours } },
    },
    ({ account, params, body }) => setWorkingHours(platform, account, params.id, body),
  );
}
