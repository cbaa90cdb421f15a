import fc from 'fast-check';
import { advance } from '@/domain/listening/machine';
import { onDeviceModes, systemModes } from '@/domain/listening/modes';
import { deadlineOf } from '@/domain/listening/timing';
import type { ListeningEvent, Mic, Session } from '@/domain/listening/types';

const PREPARED: ListeningEvent = {
  type: 'prepared',
  modes: [...onDeviceModes('en-US', ['en-US']), ...systemModes('en-US')],
};

interface PressedMic extends Mic {
  said: string[];
  delivered: string[];
  cancelled: boolean;
}

/** The machine with a clock, and a record of what an onlooker would see. */
class World {
  session: Session | null = null;
  presses: PressedMic[] = [];
  micIsOn = false;
  startedWhileOn = false;
  longestOpenMs = 0;
  private now = 0;
  private wordCount = 0;
  private guess: string[] = [];

  private get mic() {
    return this.session?.mic as PressedMic | undefined;
  }

  send(event: ListeningEvent) {
    if (event.type === 'cancel' && this.mic) this.mic.cancelled = true;
    if (event.type === 'started' || event.type === 'ended') this.micIsOn = event.type === 'started';
    this.longestOpenMs = Math.max(this.longestOpenMs, this.now - (this.session?.openedAt ?? this.now));
    const { session, effects } = advance(this.session, event, this.now);
    this.session = session;
    for (const effect of effects) {
      if (effect.type === 'deliver') effect.mic.onTranscript(effect.transcript);
      if (effect.type === 'abort') this.micIsOn = false;
      if (effect.type !== 'start') continue;
      this.startedWhileOn ||= this.micIsOn;
      this.micIsOn = true;
      this.guess = [];
    }
  }

  press(id: string, held: boolean) {
    const delivered: string[] = [];
    const onTranscript = (text: string) => void delivered.push(text);
    const mic: PressedMic = { id, language: 'en', onTranscript, said: [], delivered, cancelled: false };
    this.presses.push(mic);
    this.send({ type: 'press', mic, held });
  }

  hearWord(isFinal: boolean) {
    const word = `word${++this.wordCount}`;
    if (this.session?.phase !== 'preparing') this.mic?.said.push(word);
    this.guess.push(word);
    this.report(this.guess.join(' '), isFinal);
  }

  finalise(withWords: boolean) {
    this.report(withWords ? this.guess.join(' ') : '', true);
  }

  private report(text: string, isFinal: boolean) {
    if (isFinal) this.guess = [];
    this.send({ type: 'heard', text, isFinal });
  }

  wait(milliseconds: number) {
    const until = this.now + milliseconds;
    for (let due; this.session && (due = deadlineOf(this.session)) !== null && due <= until;) {
      this.now = Math.max(this.now, due);
      this.send({ type: 'timeUp' });
    }
    this.now = until;
  }
}

const micId = fc.constantFrom('top', 'bottom');
const problem = fc.constantFrom('nothingHeard', 'languageMissing', 'interrupted', 'network', 'denied');
const call = (method: keyof World, ...values: fc.Arbitrary<unknown>[]) =>
  fc.tuple(fc.constant(method), ...values);
const happening = fc.oneof(
  { weight: 2, arbitrary: call('press', micId, fc.boolean()) },
  { weight: 5, arbitrary: call('send', fc.constantFrom(PREPARED, { type: 'started' })) },
  { weight: 6, arbitrary: call('hearWord', fc.boolean()) },
  { weight: 3, arbitrary: call('wait', fc.constantFrom(100, 600, 1_400, 1_600, 7_000, 60_000)) },
  call('finalise', fc.boolean()),
  call('send', fc.constant({ type: 'ended' })),
  call('send', fc.record({ type: fc.constantFrom('stop', 'leave', 'cancel') })),
  call('send', fc.record({ type: fc.constant('release'), micId })),
  call('send', fc.record({ type: fc.constantFrom('error', 'refused'), problem })),
);

/** Plays taps, timers and engine events in any order. After them the engine says no more, and no finger lifts. */
function inAnyOrder(check: (world: World) => void) {
  const property = fc.property(fc.array(happening, { maxLength: 50, size: 'max' }), (happenings) => {
    const world = new World();
    for (const [method, ...values] of happenings) world[method](...values);
    for (let waitingMics = 2; waitingMics > 0; waitingMics--) {
      world.send(PREPARED);
      world.wait(80_000);
    }
    check(world);
  });
  fc.assert(property, { seed: 4, numRuns: 1_000 });
}

test('each press delivers every word it heard, once and in order, unless it was cancelled', () => {
  let transcripts = 0;
  inAnyOrder(({ presses }) => {
    const expected = presses.map(({ said, cancelled }) =>
      cancelled || !said.length ? [] : [said.join(' ')],
    );
    expect(presses.map(({ delivered }) => delivered)).toEqual(expected);
    transcripts += expected.flat().length;
  });
  expect(transcripts).toBeGreaterThan(300);
});

test('the mic always closes, within 55 s and the wait for the last words, and never opens twice', () => {
  inAnyOrder((world) => {
    expect(world).toMatchObject({ session: null, micIsOn: false, startedWhileOn: false });
    expect(world.longestOpenMs).toBeLessThanOrEqual(57_000);
  });
});
