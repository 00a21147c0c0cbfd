// E2E_PORT moves both servers, so that two runs can share a machine.
const API_PORT = Number(process.env.E2E_PORT || 8100);
const APP_PORT = API_PORT + 1;

module.exports = {
  API_PORT,
  APP_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://127.0.0.1:${APP_PORT}`,
};
