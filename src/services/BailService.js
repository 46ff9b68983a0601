class BailService {
  constructor({ caseFileRepository, reminderService }) {
    this.caseFileRepository = caseFileRepository;
    this.reminderService = reminderService;
  }

  async saveBail(bail) {
    await this.caseFileRepository.saveBail(bail);
    this.reminderService.reconcileReminders();
  }
}

export default BailService;
