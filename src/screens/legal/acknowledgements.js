export const ACKNOWLEDGEMENTS = {
  title: 'Acknowledgements',
  summary: 'Dayleaf’s letters and icons are the work of others, with thanks.',
  sections: [
    {
      heading: 'Typefaces',
      paragraphs: [
        'Literata: copyright 2017 The Literata Project Authors. Inter: copyright 2020 The Inter Project Authors.',
        'Both are licensed under the SIL Open Font License, Version 1.1, which is published at openfontlicense.org.',
      ],
    },
    {
      heading: 'Sample handwriting',
      paragraphs: [
        'Its letter shapes come from the Hershey Fonts, which were originally created by Dr. A. V. Hershey while working at the U.S. National Bureau of Standards. The format of the font data was originally created by James Hurt, Cognition, Inc.',
      ],
    },
    {
      heading: 'Icons',
      paragraphs: [
        'Lucide: copyright Lucide Icons and Contributors, under the ISC License. Some derive from Feather: copyright Cole Bemis, under the MIT License.',
      ],
    },
  ],
};
