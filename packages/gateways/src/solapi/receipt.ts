export interface Receipt {
  groupId: string;
  messageId: string;
  /** Why it goes as a plain text. */
  reason?: string;
  /** SOLAPI has agreed to send the group, with this message in it. */
  sent?: true;
}

export const readReceipt = (stored: string): Receipt => JSON.parse(stored) as Receipt;
