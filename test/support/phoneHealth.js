import { Platform } from 'react-native';

import * as healthConnect from './mocks/healthConnect';
import * as healthKit from './mocks/healthKit';

jest.mock('@kingstinct/react-native-healthkit', () => require('./mocks/healthKit'));
jest.mock('react-native-health-connect', () => require('./mocks/healthConnect'));

export { deviceHealthStore as realStore } from '@/services/health/device';
export const library = Platform.OS === 'ios' ? healthKit : healthConnect;
