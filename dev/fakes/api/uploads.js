export const fakeUploadEndpoints = {};
