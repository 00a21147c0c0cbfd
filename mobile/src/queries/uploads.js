export const MY_UPLOADS_QUERY_KEY = ['myUploads'];
