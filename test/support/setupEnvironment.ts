import { EMULATOR_ENVIRONMENT } from '@/dev/common/emulatorEnvironment';

Object.assign(process.env, EMULATOR_ENVIRONMENT);
