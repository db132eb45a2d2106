export interface Account {
  email: string;
  password: string;
}

export interface Cast {
  admin: Account;
  chaperone: Account;
  route: { id: string; name: string };
  students: { id: string; name: string; guardianPhone: string }[];
}

export interface Child {
  name: string;
  guardianPhone?: string;
}

/** A real server, and what a check may do behind the app's back. */
export interface Stage {
  serverUrl: () => Promise<string>;
  /** An academy with one route, whose chaperone has agreed to location recording. */
  addAcademy: (children: Child[]) => Promise<Cast>;
  /** Makes it as if they had never been asked about location recording. */
  forgetConsent: (account: Account) => Promise<null>;
  /** Moves the server's clock, and returns its time. */
  advance: (millis: number) => Promise<number>;
  /** Calls the public API as one of a cast. A call reads like `GET /trips`. */
  ask: <Answer>(account: Account, call: string, body?: object) => Promise<Answer>;
}

/** The stage of `serve-stage.ts`, for a runner that cannot load the server into its own process. */
export function remoteStage(url: string): Stage {
  // Taken now, since a test may later replace it with the phone's.
  const { fetch } = globalThis;
  const remote =
    (name: keyof Stage) =>
    async <Answer>(...args: unknown[]) => {
      const response = await fetch(`${url}/${name}`, {
        method: 'POST',
        body: JSON.stringify(args),
      });
      if (!response.ok) throw new Error(await response.text());
      return JSON.parse(await response.text()) as Answer;
    };
  return {
    serverUrl: remote('serverUrl'),
    addAcademy: remote('addAcademy'),
    forgetConsent: remote('forgetConsent'),
    advance: remote('advance'),
    ask: remote('ask'),
  };
}
