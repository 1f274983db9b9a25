export type { FakePhone } from '../fakes/fake-phone';
export { createFakePorts } from '../fakes/fake-ports';
export { createFakePhone } from './create-fake-phone';
