/** Each error code's HTTP status, and what a person is told: what happened, then what to do. */
export type ErrorCatalogue = Record<string, { status: number; en: string; ko: string }>;
