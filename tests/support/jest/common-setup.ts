import { clearFirestore } from '../clear-firestore';
import { runTeardowns } from '../teardown';

beforeAll(clearFirestore);
afterEach(() => runTeardowns('test'));
afterAll(() => runTeardowns('file'));
