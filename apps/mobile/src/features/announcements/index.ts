export { AnnounceButton, AnnounceSheet } from './announce-sheet';
export { AnnouncedChanges } from './announced-changes';
export { announcementText } from './text';
