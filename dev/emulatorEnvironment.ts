import { HOST, PORTS, PROJECT_ID } from './config';

// Import this before any Google library: by default they contact a cloud metadata address.
process.env.METADATA_SERVER_DETECTION = 'none';
process.env.GCLOUD_PROJECT = PROJECT_ID;
process.env.FIRESTORE_EMULATOR_HOST = `${HOST}:${PORTS.firestore}`;
process.env.FIREBASE_AUTH_EMULATOR_HOST = `${HOST}:${PORTS.auth}`;
