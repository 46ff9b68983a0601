/** The writes to a stored prep `item` that can change its due date reminder. */
class PreparationService {
  constructor({ preparationRepository, reminderService }) {
    this.preparationRepository = preparationRepository;
    this.reminderService = reminderService;
  }

  /** The first answer to a question also sets `done`. */
  async updatePrepItem(item, changes) {
    const isFirstAnswer = !item.answer && Boolean(changes.answer);
    await this.preparationRepository.updatePrepItem(
      item.id,
      isFirstAnswer ? { ...changes, done: true } : changes,
    );
    if (item.dueDate || changes.dueDate) this.reminderService.reconcileReminders();
  }

  async deletePrepItem(item) {
    await this.preparationRepository.deletePrepItem(item.id);
    if (item.dueDate) this.reminderService.reconcileReminders();
  }
}

export default PreparationService;
