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

  async listLocalUris() {
    const documents = await this.database.selectAll('SELECT localUri FROM documents');
    return documents.map((document) => document.localUri);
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
