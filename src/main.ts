import { deviceEnvironment } from '@/services/environment';

import { start } from './start';

start(deviceEnvironment('evenkeel'));
