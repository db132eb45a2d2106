/** A clock that runs as the real one does, and can also be moved. */
export function testClock(start?: Date | string) {
  let offset = 0;
  const clock = {
    now: () => new Date(Date.now() + offset),
    advance: (millis: number) => void (offset += millis),
    set: (moment: Date | string) => void (offset = new Date(moment).getTime() - Date.now()),
  };
  if (start) clock.set(start);
  return clock;
}

export type TestClock = ReturnType<typeof testClock>;
