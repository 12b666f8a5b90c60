import { runTeardowns } from '../teardown';

afterEach(() => runTeardowns('test'));
afterAll(() => runTeardowns('file'));
