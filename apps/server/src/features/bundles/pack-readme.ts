import type { Share } from '../shares/share';

/** The README.txt of `pack.zip`. It quotes no user's text, which could pose as an instruction. */
export function createPackReadme(share: Share, publicUrl: string): string {
  return `PHOTO PROOF

${share.collection ? 'Each numbered folder is one proof pack, with:' : 'This is a proof pack, with:'}

  media/      the original photos and videos, exactly as the phone recorded them
  pack.json   when and where each was taken, and the signatures that seal them

Keep this zip as it is. A photo that is edited, rotated or sent through a
messenger becomes a different file and no longer matches its seal.

TO CHECK THAT NOTHING HAS CHANGED

Open ${publicUrl}/verify and drop this zip on the page.
Your browser does the checking; nothing is uploaded.

TO CHECK IT WITHOUT THAT WEBSITE

Save these two files now, and keep them with the zip:

  ${publicUrl}/verify.mjs
  ${publicUrl}/keys  (save it as keys.json)

With Node.js 20.19 or later, and no network, run:

  node verify.mjs <this zip> --keys keys.json

The method is public: ${publicUrl}/protocol
`;
}
