import { buildCalendarEvent, buildCopyKey, buildHearingMessage } from '../domain/hearingCopies';

/** Hands a hearing to another app, and records the copy so that a later move can be flagged. */
class HearingCopyService {
  constructor({ deviceCalendar, sharing, hearingRepository }) {
    this.deviceCalendar = deviceCalendar;
    this.sharing = sharing;
    this.hearingRepository = hearingRepository;
  }

  async addToCalendar(matter, hearing) {
    const { isCancelled } = await this.deviceCalendar.openEventEditor(
      buildCalendarEvent(matter, hearing),
    );
    if (isCancelled) return;
    await this.hearingRepository.updateHearing(hearing.id, {
      calendarCopyKey: buildCopyKey(hearing),
    });
  }

  async shareAsText(matter, hearing) {
    const { isCancelled } = await this.sharing.shareText(buildHearingMessage(matter, hearing));
    if (isCancelled) return;
    await this.hearingRepository.updateHearing(hearing.id, { textCopyKey: buildCopyKey(hearing) });
  }
}

export default HearingCopyService;
