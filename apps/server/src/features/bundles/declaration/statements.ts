import {
  describeUnavailablePacks,
  formatCount,
  formatLocalTime,
  getWorstVerdict,
  UNSEALED_GROUPING_NOTICE,
  VERDICT_TITLES,
} from '@photo-proof/protocol/presentation';
import type { CheckedShare } from '../../reports/verify-share';

export interface StatementGroup {
  heading: string;
  /** Numbered paragraphs. Whatever only the declarant can know is a `[prompt]`, never filled in for them. */
  statements: string[];
}

function listRecordStatements({ packs, collection }: CheckedShare): string[] {
  const exhibitCount = packs.flatMap(({ exhibits }) => exhibits).length;
  const redactedCount = packs.flatMap(({ pack }) => pack.captures).length - exhibitCount;
  return [
    `This declaration concerns the ${formatCount(exhibitCount, 'electronic file')} that Schedule B identifies by exhibit number, size and SHA-256 hash value, and the ${formatCount(packs.length, 'sealed proof pack')} that Schedule A describes. The pictures in the accompanying report.pdf are reduced copies of those files.`,
    redactedCount > 0 &&
      `The owner withheld ${formatCount(redactedCount, 'other sealed capture')} from this set. [State the reason, if known.]`,
    collection && UNSEALED_GROUPING_NOTICE,
    !!collection?.unavailablePackCount &&
      `${describeUnavailablePacks(collection.unavailablePackCount)} [State the reason, if known.]`,
    '[If you took the pictures or saw the scene: state when and where, and whether the exhibits fairly and accurately show it. Otherwise delete this paragraph.]',
  ].filter((statement) => typeof statement === 'string');
}

export function listStatementGroups(share: CheckedShare, verifierSha256: string): StatementGroup[] {
  const verdict = getWorstVerdict(share.packs.map(({ report }) => report.verdict));
  return [
    {
      heading: 'The declarant',
      statements: [
        'I am over 18 years of age and competent to testify. I am [role] at [employer]. If called as a witness, I would testify to the facts stated here.',
        'I am qualified to make this certification by [education, training and experience with digital evidence or with this system]. My knowledge of these facts comes from [what you did, saw and reviewed].',
      ],
    },
    { heading: 'The records', statements: listRecordStatements(share) },
    {
      heading: 'The process that generated them: Rule 902(13)',
      statements: [
        'A SHA-256 hash value is a number calculated from every byte of a file. Identical files have the same value, and no practical way is known to make two different files that share one.',
        'The Photo Proof app calculates the hash value of each photo or video as soon as it is recorded. A key on the phone then digitally signs that value, with the time and any position that the phone reports. When the pack is finished, the same key signs a list of all its captures.',
        'The Photo Proof server calculates each hash value again from the uploaded file, checks the signatures, records the available evidence that the phone and app were genuine, and signs the whole with its own key and the time (“the seal”). A later change to a file or to its recorded details makes a hash value or a signature fail to match.',
        'The process is specified in the accompanying protocol.md, so anyone can repeat the checks. I consider that it produces an accurate result because [your reasons, including any test that you ran].',
      ],
    },
    {
      heading: 'The copies and their verification: Rule 902(14)',
      statements: [
        'I obtained the files on [date] from [person or link]. Since then they have been kept [where, and who had access].',
        `The accompanying report states that the Photo Proof server verified its stored files on ${formatLocalTime(share.checkedAt.toISOString())}, with the result “${VERDICT_TITLES[verdict]}”. Schedule A gives the result of every layer of that verification, including any failure or warning.`,
        'I compared the server key fingerprint in Schedule A with one that I obtained on [date] from [a source other than this bundle]. They [were / were not] the same.',
        `On [date], using [computer and Node.js version], I ran the verifier verify.mjs (SHA-256 ${verifierSha256}) on my copies. It reported [verdict, and every layer that did not pass].`,
        'The hash value of each of my copies [was / was not] identical to the value in Schedule B. [List any exception.]',
      ],
    },
    {
      heading: 'Limits',
      statements: [
        'The process does not show that a scene was not staged or photographed from a screen or print, who held the phone, or whose fingerprint or face was used. Capture times and positions are those that the phone reported. Titles, names, notes and captions are the owner’s own words. The time of the seal is from the Photo Proof server’s clock. An independent timestamp, where Schedule A lists one, shows that the seal existed no later than that timestamp.',
      ],
    },
  ];
}
