import {
  announce,
  getDayNews,
  previewAnnouncement,
  previewTimetableMessages,
  sendTimetableMessages,
} from '@pickup/core/contract/announcements';
import { lockRoster } from '../../db/roster-lock.ts';
import type { Feature } from '../../http/feature.ts';
import { perform } from '../runs/index.ts';
import { loadDayNews } from './day-news.ts';
import { mail, mailingOf } from './mailing.ts';
import { makeAnnouncement, tryAnnouncement } from './run-changes.ts';
import { timetableDrafts } from './timetable-messages.ts';

export const announcements: Feature = (api, services) => {
  api.serve(getDayNews, (context) =>
    perform(services, context, (act) => loadDayNews(act, context.query)),
  );

  api.serve(previewAnnouncement, (context) =>
    perform(services, context, (act) => tryAnnouncement(act, context.body)),
  );

  api.serve(announce, (context) =>
    perform(services, context, (act) => makeAnnouncement(act, context.body)),
  );

  api.serve(previewTimetableMessages, (context) =>
    perform(services, context, async (act) =>
      mailingOf(await timetableDrafts(act, context.query.fromDay || context.today)),
    ),
  );

  api.serve(sendTimetableMessages, (context) =>
    perform(services, context, async (act) => {
      // A second press waits here, and then finds that everyone has been told.
      await lockRoster(act.db);
      return mail(act, await timetableDrafts(act, context.body.fromDay));
    }),
  );
};
