import { USUAL_PERIOD } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';

/** The installer that a route names. `orgId` picks the company, for one who has worked for several. */
export const useInstaller = ({ uid, orgId }) => useLive(resources.installer(uid, USUAL_PERIOD, orgId)).data;
