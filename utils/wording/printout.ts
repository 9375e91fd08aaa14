export const printWords = {
  print: 'Print',
  shareText: 'Share as text',
  sharePdf: 'Share as PDF',
  text: 'Text',
  pdf: 'PDF',
  notPrinted: 'It was not printed',
  offerPdf: 'If there is no printer, you can share it as a PDF.',
  copied: 'Copied. Paste it into a message.',
  savePdf: 'For a PDF, choose “Save as PDF” in the print dialog.',
  failed: (reason: string) => `This could not be shared: ${reason}`,
  papers: { '58mm': '58 mm', '80mm': '80 mm', A4: 'A4' },
  paper: 'Paper',
};
