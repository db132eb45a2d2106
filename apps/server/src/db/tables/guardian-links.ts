export interface GuardianLinkTables {}
