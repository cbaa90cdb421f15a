import directions from '@/assets/phrasebook/directions.json';
import doctor from '@/assets/phrasebook/doctor.json';
import eating from '@/assets/phrasebook/eating.json';
import emergencies from '@/assets/phrasebook/emergencies.json';
import greetings from '@/assets/phrasebook/greetings.json';
import hotel from '@/assets/phrasebook/hotel.json';
import people from '@/assets/phrasebook/people.json';
import pharmacy from '@/assets/phrasebook/pharmacy.json';
import shopping from '@/assets/phrasebook/shopping.json';
import transport from '@/assets/phrasebook/transport.json';
import understanding from '@/assets/phrasebook/understanding.json';
import work from '@/assets/phrasebook/work.json';
import type { Phrase } from '@/domain/phrases';

/** The topics in the order shown. Their phrases are model-written. */
export const PHRASEBOOK = {
  greetings,
  emergencies,
  pharmacy,
  eating,
  understanding,
  directions,
  transport,
  hotel,
  shopping,
  doctor,
  people,
  work,
} satisfies Record<string, { phrases: Phrase[] }>;

export type Topic = keyof typeof PHRASEBOOK;

export const TOPICS = Object.keys(PHRASEBOOK) as Topic[];

export const ALL_PHRASES = TOPICS.flatMap((topic): Phrase[] => PHRASEBOOK[topic].phrases);
