import { defineConfig } from 'vite';

export default defineConfig({
  build: {
    // The Content-Security-Policy refuses data: URLs.
    assetsInlineLimit: 0,
    modulePreload: { polyfill: false },
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['pack.html', 'verify.html', 'src/styles/site.css'],
      output: {
        // The server's own pages link to site.css by name.
        assetFileNames: ({ names }) =>
          names.includes('site.css') ? 'assets/site.css' : 'assets/[name]-[hash][extname]',
      },
    },
  },
});
