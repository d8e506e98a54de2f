import { device } from '@/services/device';
import { createSession } from './session';

export const session = createSession(device);
