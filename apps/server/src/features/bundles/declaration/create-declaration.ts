import {
  AlignmentType,
  Document,
  Footer,
  HeadingLevel,
  LevelFormat,
  Packer,
  PageNumber,
  Paragraph,
  TextRun,
} from 'docx';
import type { Paper } from '../../reports/layout/sheet';
import type { CheckedShare } from '../../reports/verify-share';
import { createHeading, createParagraph } from './docx-parts';
import { createSchedules } from './schedules';
import { listStatementGroups } from './statements';

const PAGE_SIZES = { letter: { width: 12_240, height: 15_840 }, a4: { width: 11_906, height: 16_838 } };
const TEXT_STYLE = { font: 'Times New Roman', size: 24, color: '000000' };
const NUMBERING = { reference: 'statements', level: 0 };
const CENTERED = { alignment: AlignmentType.CENTER };

function createCaption(): Paragraph[] {
  return [
    createParagraph(
      '[UNSIGNED DRAFT. This is not legal advice, and it does not make anything admissible. Complete each highlighted blank, correct or delete whatever the declarant cannot state from their own knowledge, and remove this note. Rule 902(11) requires reasonable written notice to the other side, and access to the records and this certification.]',
    ),
    createParagraph('[NAME OF COURT]', CENTERED),
    createParagraph('[Plaintiff] v. [Defendant]', CENTERED),
    createParagraph('Case No. [number]', CENTERED),
    createParagraph('DECLARATION OF [NAME] UNDER FEDERAL RULES OF EVIDENCE 902(13) AND 902(14)', {
      heading: HeadingLevel.HEADING_1,
    }),
    createParagraph('I, [full name], declare under 28 U.S.C. § 1746:'),
  ];
}

function createSignatureBlock(): Paragraph[] {
  return [
    // Section 1746 requires the reference to United States law only abroad; with it, the text serves anywhere.
    createParagraph(
      'I declare under penalty of perjury under the laws of the United States of America that the foregoing is true and correct.',
      { keepNext: true, keepLines: true },
    ),
    createParagraph('Executed on [date] at [city, and state or country].', { keepNext: true }),
    createParagraph('Signature: ________________________________', {
      keepNext: true,
      spacing: { before: 480, after: 160 },
    }),
    createParagraph('[Printed name, address and telephone number]'),
  ];
}

/** The unsigned draft, as a Word document, since counsel must add a caption and edit the wording. */
export function createDeclaration(
  share: CheckedShare,
  paper: Paper,
  verifierSha256: string,
): Promise<Buffer> {
  const statements = listStatementGroups(share, verifierSha256).flatMap((group) => [
    createHeading(group.heading),
    ...group.statements.map((statement) => createParagraph(statement, { numbering: NUMBERING })),
  ]);
  const pageNumber = new TextRun({
    children: ['Page ', PageNumber.CURRENT, ' of ', PageNumber.TOTAL_PAGES],
    size: 20,
  });
  const document = new Document({
    title: 'Draft declaration',
    creator: 'Photo Proof',
    lastModifiedBy: 'Photo Proof',
    styles: {
      default: {
        document: { run: TEXT_STYLE },
        heading1: { run: { ...TEXT_STYLE, bold: true }, paragraph: CENTERED },
        heading2: { run: { ...TEXT_STYLE, bold: true } },
      },
    },
    numbering: {
      config: [
        {
          reference: NUMBERING.reference,
          levels: [
            {
              level: 0,
              format: LevelFormat.DECIMAL,
              text: '%1.',
              style: { paragraph: { indent: { left: 540, hanging: 540 } } },
            },
          ],
        },
      ],
    },
    sections: [
      {
        properties: { page: { size: PAGE_SIZES[paper] } },
        footers: {
          default: new Footer({ children: [new Paragraph({ ...CENTERED, children: [pageNumber] })] }),
        },
        children: [...createCaption(), ...statements, ...createSignatureBlock(), ...createSchedules(share)],
      },
    ],
  });
  return Packer.toBuffer(document);
}
