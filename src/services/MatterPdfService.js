import { findHearingToAttend } from '../domain/hearings';
import { buildMatterPdfHtml } from '../domain/matterPdf';

class MatterPdfService {
  constructor({
    matterRepository,
    hearingRepository,
    caseFileRepository,
    preparationRepository,
    fileStorageService,
    fileSystem,
    printer,
    sharing,
    clock,
  }) {
    this.matterRepository = matterRepository;
    this.hearingRepository = hearingRepository;
    this.caseFileRepository = caseFileRepository;
    this.preparationRepository = preparationRepository;
    this.fileStorageService = fileStorageService;
    this.fileSystem = fileSystem;
    this.printer = printer;
    this.sharing = sharing;
    this.clock = clock;
  }

  async loadContent(matterId) {
    const now = this.clock.getNow();
    const hearings = await this.hearingRepository.listHearings(matterId);
    return {
      matter: await this.matterRepository.getMatter(matterId),
      hearing: findHearingToAttend(hearings, now),
      caseFile: await this.caseFileRepository.getCaseFile(matterId),
      prepItems: await this.preparationRepository.listPrepItems(matterId),
      scriptBody: await this.preparationRepository.getScriptBody(matterId),
    };
  }

  /** The file name omits the matter title, since print queues and other apps display it. */
  async createPdf(content, sectionKeys) {
    const renderedUri = await this.printer.renderPdf(buildMatterPdfHtml(content, sectionKeys));
    const shareUri = await this.fileStorageService.createShareUri(
      content.matter.redactNotifications ? 'Notes' : 'Court pack',
      'pdf',
    );
    await this.fileSystem.moveFile(renderedUri, shareUri);
    return shareUri;
  }

  async printPdf(content, sectionKeys) {
    await this.printer.printPdf(await this.createPdf(content, sectionKeys));
  }

  async sharePdf(content, sectionKeys) {
    await this.sharing.shareFile(await this.createPdf(content, sectionKeys), 'application/pdf');
  }
}

export default MatterPdfService;
