import { useNavigation, useRoute } from '@react-navigation/native';
import { normaliseSerial } from '@rules';
import { useClock } from '@/components/hooks/useClock';
import { useIsDesk } from '@/components/hooks/useIsDesk';
import { useLive } from '@/components/hooks/useLive';
import { useSettled } from '@/components/hooks/useSettled';
import { useMe, useWorkspace } from '@/components/hooks/useWorkspace';
import LiveList from '@/components/live/LiveList';
import Screen from '@/components/live/Screen';
import { Blank, Chips, Column, IconButton, Row, SearchField } from '@/components/ui';
import { resources } from '@/stores/resources';
import AllocateBar from '../AllocateBar';
import AssignBar from '../AssignBar';
import DayChoice from '../DayChoice';
import { MeterRow, TableHeading } from '../MeterRow';
import { statusOptions } from '../options';
import { useSelection } from '../useSelection';
import SelectDay from './SelectDay';

// A shorter search is matched only against the start of a serial.
const FULL_SEARCH = 3;
const ANY_DAY = [{ value: undefined, label: 'Any day' }];

function NoMeters({ search, status, day, emptyText }) {
  if (search && normaliseSerial(search).length < FULL_SEARCH) {
    const text = `No serial here starts with “${search}”. A longer search looks anywhere in the serial.`;
    return <Blank icon="search" title={`Type at least ${FULL_SEARCH} characters`} text={text} />;
  }
  if (day && !search && !status) return <Blank icon="calendar-outline" title="Nothing is planned for that day" />;
  if (search || status) return <Blank icon="search" title="No meters match" text="Try another serial or status." />;
  return <Blank icon="cube-outline" title="No meters here" text={emptyText} />;
}

/**
 * A whole screen of meters: search, a status filter, and the selection that the role can act on. The filter is
 * kept in the route, so that a link replaces all of it.
 * `scope` narrows the list further; `tools` stand beside the search and `extra` above the rows. `views` are
 * further chips, each with its own `filter`, or a `list` that stands in place of the meters. With `byDay`, the
 * list can be narrowed to one planned day.
 */
export default function MeterBrowser({ title, subtitle, statuses, views = [], scope, tools, extra, byDay, emptyText }) {
  const me = useMe();
  const { commands } = useWorkspace();
  const { today } = useClock();
  const navigation = useNavigation();
  const { status, day, search: typed = '' } = useRoute().params ?? {};
  const isDesk = useIsDesk();
  const settled = useSettled(typed.trim());
  const search = typed && settled;
  const view = views.find(({ value }) => value === status);
  const filter = {
    ...scope,
    search,
    statuses: statuses.includes(status) ? [status] : scope?.statuses,
    ...(day && { plannedOn: day }),
    ...view?.filter,
  };
  const meters = useLive(view?.list ? null : resources.meters(filter), { hold: true });

  const isStaff = me.role === 'staff';
  const selection = useSelection(isStaff ? 'allocated' : 'assigned');
  const SelectionActions = isStaff ? AllocateBar : AssignBar;
  const selectable = { ...filter, statuses: (filter.statuses ?? statuses).filter(selection.isAlike) };
  const loadAll = () => commands.firstMeters(selectable);
  const dayHeading = day && meters.data?.items.length > 0 && <SelectDay {...{ day, selection, loadAll }} />;
  const [all, ...byStatus] = statusOptions(statuses);
  const placed = (first) => views.filter(({ comesFirst = false }) => comesFirst === first);

  const toolbar = (
    <>
      {!view?.list && (
        <Row>
          <Column grow>
            <SearchField
              label="Search by serial"
              value={typed}
              onChange={(text) => navigation.setParams({ search: text || undefined })}
            />
          </Column>
          {tools}
          {byDay && day === undefined && (
            <IconButton
              label="Filter by day"
              icon="calendar-outline"
              tone="good"
              onPress={() => navigation.setParams({ day: today })}
            />
          )}
        </Row>
      )}
      {!view?.list && day !== undefined && (
        <DayChoice
          label="Planned for"
          before={ANY_DAY}
          value={day}
          onChange={(chosen) => navigation.setParams({ day: chosen })}
        />
      )}
      <Chips
        label="Status"
        options={[all, ...placed(true), ...byStatus, ...placed(false)]}
        value={status}
        onChange={(chosen) => navigation.setParams({ status: chosen })}
      />
      {isDesk && extra}
      {isDesk && !view?.list && <TableHeading />}
    </>
  );

  return (
    <Screen
      wide
      title={title}
      subtitle={subtitle}
      toolbar={toolbar}
      footer={selection.size > 0 && <SelectionActions selection={selection} loadAll={loadAll} />}
    >
      {view?.list ?? (
        <LiveList
          live={meters}
          keyOf={({ serial }) => serial}
          stampOf={({ revision }) => revision}
          header={dayHeading || (!isDesk && extra) || undefined}
          empty={<NoMeters search={search} status={status} day={day} emptyText={emptyText} />}
          renderRow={(meter) => {
            const checked = selection.has(meter.serial);
            return (
              <MeterRow
                meter={meter}
                checked={checked}
                onToggle={checked || selection.accepts(meter) ? () => selection.toggle(meter) : undefined}
              />
            );
          }}
        />
      )}
    </Screen>
  );
}
