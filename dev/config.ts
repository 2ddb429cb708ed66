export const PROJECT_ID = 'demo-keelson';
export const HOST = '127.0.0.1';
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  hub: 4400,
  functionsInspector: 9239,
  preview: 5173,
  devServer: 5174,
};

export const PREVIEW_URL = `http://${HOST}:${PORTS.preview}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/europe-west1`;
/** Serves the fakes that several processes share. */
export const DEV_SERVER_URL = `http://${HOST}:${PORTS.devServer}`;
export const MEDIA_URL = `${DEV_SERVER_URL}/media`;
