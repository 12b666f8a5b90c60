import { setGlobalOptions } from 'firebase-functions/options';

setGlobalOptions({ memory: '512MiB', maxInstances: 20 });
