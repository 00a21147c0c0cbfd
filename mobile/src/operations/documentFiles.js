export async function deleteDocumentFiles() {}

export async function deleteTemporaryFiles() {}
