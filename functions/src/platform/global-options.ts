import { setGlobalOptions } from 'firebase-functions/options';
import { defineString } from 'firebase-functions/params';

const region = defineString('FUNCTIONS_REGION', {
  description: 'Region of the functions. Choose the one nearest to the Firestore database',
  default: 'us-central1',
});

setGlobalOptions({ region, memory: '512MiB', maxInstances: 10 });
