import { msg } from '@lingui/core/macro';

export const APP_NAME = 'Vowel Ear';

export const CREDITS = [
  {
    name: 'CMU Pronouncing Dictionary',
    purpose: msg`American pronunciations`,
    notice: '© 1993–2015 Carnegie Mellon University, BSD 2-Clause License',
  },
  {
    name: 'Britfone',
    purpose: msg`British pronunciations`,
    notice: '© 2017 Jose Llarena, MIT License',
  },
  {
    name: 'Charis SIL',
    purpose: msg`Typeface for English words`,
    notice: '© SIL International, SIL Open Font License 1.1',
  },
  {
    name: 'Inter',
    purpose: msg`Typeface for the interface`,
    notice: '© The Inter Project Authors, SIL Open Font License 1.1',
  },
  { name: 'Lucide', purpose: msg`Icons`, notice: '© Lucide Contributors, ISC License' },
];
