export interface OutgoingMessage {
  /** Names this attempt. A gateway must never deliver one reference twice. */
  reference: string;
  template_code: string;
  /** In E.164. */
  recipient: string;
  text: string;
  variables: {
    student: string;
    type: string;
    time: string;
    academy: string;
    [more: string]: string;
  };
  fallback_sms: true;
}

export interface Attempt {
  reference: string;
  recipient: string;
  sentAt: Date;
  receipt?: string;
}

export interface Outcome {
  /** `accepted` means that the gateway has the message and will report later. */
  result: 'kakao' | 'sms' | 'failed' | 'accepted';
  reason?: string;
  receipt?: string;
}

export interface MessageDispatcher {
  send(message: OutgoingMessage): Promise<Outcome>;
  /** null only when sending it again cannot reach the guardian twice. */
  lookup?(attempt: Attempt): Promise<Outcome | null>;
}
