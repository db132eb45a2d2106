export interface OutgoingMessage {
  /** Names this attempt. A gateway must never deliver one reference twice. */
  reference: string;
  template_code: string;
  /** In E.164. */
  recipient: string;
  /** The short, plain wording. KakaoTalk shows the registered template instead. */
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

/** What has already happened under a message's reference. */
export interface Handover {
  /** The latest one that the dispatcher gave. */
  receipt?: string;
  /** `send` was called before, and its answer was lost. */
  repeat?: boolean;
  /** For a repeat that names only some of the first call's children: their places among those. */
  parts?: number[];
}

export interface Attempt {
  reference: string;
  recipient: string;
  sentAt: Date;
  receipt?: string;
}

export interface Outcome {
  /**
   * `lms` is a text too long for one SMS, which costs more.
   * `call` was put through, perhaps to voicemail; in `call_answered` the listener pressed a key.
   * `accepted` means that the gateway has the message and will report later.
   */
  result: 'kakao' | 'sms' | 'lms' | 'call' | 'call_answered' | 'push' | 'failed' | 'accepted';
  /** Why it failed or, with a text, why KakaoTalk did. People read a `FailReason` in words. */
  reason?: string;
  receipt?: string;
  /** If the call that the gateway took was a repeat with `parts`, those. */
  parts?: number[];
}

/** `failed` means that the message certainly reached nobody. When in doubt, throw. */
export interface Carrier {
  /**
   * For a gateway that issues its own send-once key. This messages nobody, and answers `accepted`
   * with the key as receipt, or `failed`. The receipt is stored before `send` is called.
   */
  prepare?(message: OutgoingMessage): Promise<Outcome>;
  send(message: OutgoingMessage, handover?: Handover): Promise<Outcome>;
  /** null only when sending it again cannot reach the guardian twice. */
  lookup?(attempt: Attempt): Promise<Outcome | null>;
  /** It sends a repeat with `parts` under the first call's key, and its outcomes tell which went. */
  repeatsInPart?: boolean;
}

/** A gateway. It carries written messages, and perhaps calls. */
export interface MessageDispatcher extends Carrier {
  /** Rings the recipient and speaks the `text`. Without it, alerts repeat messages instead. */
  voice?: Carrier;
  /** The milliseconds between batches that its request rate can keep up. */
  batchInterval?: number;
}
