class DocumentRepository {
  constructor(database) {
    this.database = database;
  }

  listDocuments(matterId) {
    return this.database.selectAll(
      'SELECT * FROM documents WHERE matterId = ? ORDER BY createdAt DESC, rowid DESC',
      [matterId],
    );
  }

  /** Returns those of `fileNames` that are not the localUri of any document. */
  async listUnreferencedFiles(fileNames) {
    const rows = await this.database.selectAll(
      'SELECT value FROM json_each(?) EXCEPT SELECT localUri FROM documents',
      [JSON.stringify(fileNames)],
    );
    return rows.map((row) => row.value);
  }

  getDocument(documentId) {
    return this.database.getRecord('documents', documentId);
  }

  addDocument(document) {
    return this.database.insertRecord('documents', document);
  }

  updateDocument(documentId, changes) {
    return this.database.updateRecord('documents', documentId, changes);
  }

  deleteDocument(documentId) {
    return this.database.deleteRecord('documents', documentId);
  }
}

export default DocumentRepository;
