import iconv from 'iconv-lite';
import { planCsv } from '../../../tests/support/planCsv';
import { readTable } from './readTable';

describe('file formats', () => {
  it.each([
    ['utf-8', 'Vorname,Nachname\r\nSören,Weiß', 'Sören Weiß'],
    ['utf-16', 'Vorname\tNachname\r\nSören\tWeiß', 'Sören Weiß'],
    [
      'windows-1252',
      'Vorname;Nachname;Notizen\r\nSören;Weiß;Sucht eine größere Yacht',
      'Sören Weiß',
    ],
    [
      'windows-1251',
      'Имя;Фамилия;Заметки\r\nФёдор;Волков;Позвонить после выставки',
      'Фёдор Волков',
    ],
  ])('decodes %s', (encoding, text, name) => {
    expect(planCsv('contacts', iconv.encode(text, encoding)).inputs).toMatchObject([{ name }]);
  });

  it('decodes with the encoding that the user chose', () => {
    const bytes = iconv.encode('Name\nИван', 'windows-1251');
    expect(planCsv('contacts', bytes, { encoding: 'windows-1251' }).inputs).toMatchObject([
      { name: 'Иван' },
    ]);
  });

  it('finds a semicolon header below title lines, despite decimal commas', () => {
    const { inputs } = planCsv(
      'boats',
      'sep=;\nUsato, marzo, 2027\n\nMarca;Lunghezza\nPardo;11,56',
    );
    expect(inputs).toMatchObject([{ make: 'Pardo', lengthM: 11.56 }]);
  });

  it('numbers rows as a spreadsheet does, across empty, short and multi-line rows', () => {
    const { issues } = planCsv('contacts', 'Clients\nName,Notes\nAnna,"a\nb"\n,\nBen\n,orphan');
    expect(issues).toMatchObject([{ rowNumber: 6, column: 'Name', cause: 'missingName' }]);
  });

  it('keeps the first row of a file with no header', () => {
    const { inputs } = planCsv('contacts', 'Anna,Mobile,335 1234567\nBen,Home,335 7654321', {
      columnMapping: ['name', null, 'phones'],
    });
    expect(inputs).toMatchObject([{ name: 'Anna' }, { name: 'Ben' }]);
  });

  it('keeps the first row of a file with no header when one value is also a column title', () => {
    expect(
      planCsv('contacts', 'Anna,Rossi,Cliente\nBen,Berg,Cliente', {
        columnMapping: ['firstName', 'lastName'],
      }).createdCount,
    ).toBe(2);
  });

  it('leaves out an unrecognized header when hasHeader is true', () => {
    const { inputs } = planCsv('contacts', 'Namn;Stad\nAnna;Lund', {
      hasHeader: true,
      columnMapping: ['name'],
    });
    expect(inputs).toMatchObject([{ name: 'Anna' }]);
  });

  it('skips a repeated header', () => {
    expect(planCsv('contacts', 'Name,Email\nAnna,\nName,Email\nBen,')).toMatchObject({
      createdCount: 2,
      skippedCount: 1,
    });
  });

  it('skips dividers and a closing total', () => {
    expect(planCsv('boats', 'Make,Price\nPardo,100\n-----,---\nTotale,€ 100')).toMatchObject({
      createdCount: 1,
      skippedCount: 2,
    });
  });

  it('applies a row of units below the header', () => {
    expect(planCsv('boats', 'Make,Length,Price\n,ft,$\nTiara,40,1000')).toMatchObject({
      errorCount: 0,
      currencies: ['USD'],
      inputs: [{ lengthM: 12.19, priceEur: null }],
    });
  });

  it('warns about a row with more cells than the header', () => {
    expect(planCsv('boats', 'Make,Length\nPardo,11,56').issues).toMatchObject([
      { cause: 'extraCells', column: 'C', value: '56' },
    ]);
  });
});

describe('refusals', () => {
  it.each([
    ['an empty file', '', 'no data rows'],
    ['a header alone', 'Name,Email\n,\n', 'no data rows'],
    ['a workbook', 'PK\u0003\u0004xl/workbook.xml', 'workbook'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 'not CSV'],
    ['a vCard', 'BEGIN:VCARD\nFN:Anna', 'not CSV'],
    ['JSON', '[{"name":"Anna"}]', 'not CSV'],
    [
      'an image',
      Buffer.from('89504e470d0a1a0a0000000d49484452000001000000010008060000', 'hex'),
      'not CSV',
    ],
    ['an unclosed quotation mark', 'Name,Notes\nAnna,"open\nBen,', 'quotation mark in row 2'],
    ['50,001 rows', `Name\n${'A\n'.repeat(50_001)}`, 'exceeds 50000 rows'],
    ['more than 10 MB', Buffer.alloc(10 * 1024 * 1024 + 1, 'a'), 'exceeds 10485760 bytes'],
  ])('refuses %s', (_description, content, message) => {
    expect(() => planCsv('contacts', content)).toThrow(message);
  });

  it('accepts 50,000 rows', () => {
    const bytes = Buffer.from(`Name\n${'A\n'.repeat(50_000)}`);
    expect(readTable(bytes, { recordType: 'contacts' }).rows).toHaveLength(50_000);
  });
});

describe('proposed mapping', () => {
  it.each([
    'Given Name,Family Name,Organization 1 - Name,Phone 1 - Value,E-mail 1 - Value',
    'First Name,Last Name,Associated Company,Phone Number,Email',
    'Person - First name,Person - Last name,Person - Organization,Person - Phone - Work,Person - Email - Work',
    'Nome,Cognome,Società,Ufficio,Indirizzo posta elettronica',
    'Prénom,Nom,Société,Tél. mobile,Adresse de messagerie',
    'Vorname,Name,Firma,Telefon geschäftlich,E-Mail 2: Adresse',
    'Nombre,Apellidos,Organización,Teléfono móvil,Dirección de correo electrónico',
    'Имя,Фамилия,Организация,Телефон переносной,Адрес эл. почты',
    'Voornaam,Achternaam,Bedrijf,Mobiele telefoon,E-mailadres',
    'first_name,LASTNAME,companyName,phone2,EMAIL1',
  ])('maps %s', header => {
    expect(
      planCsv('contacts', `${header}\nAnna,Berg,Berg AB,335 1234567,anna@example.com`).inputs,
    ).toMatchObject([
      {
        name: 'Anna Berg',
        company: 'Berg AB',
        phones: ['335 1234567'],
        emails: ['anna@example.com'],
      },
    ]);
  });

  it.each([
    ['Business Fax', '0185 555123'],
    ['Phone 1 - Label', 'Mobile'],
    ['E-mail Type', 'SMTP'],
    ['E-mail Display Name', 'Anna (anna@example.com)'],
    ['Email Domain', 'example.com'],
    ['Last phone call', '2026-03-01 10:15'],
    ['Indirizzo ufficio', 'Via Roma 120 16033 Lavagna'],
    ['Marketing consent', 'yes'],
    ['Record ID', '1051'],
    ['workgroupId', 'other'],
  ])('leaves out the contact column "%s"', (header, value) => {
    expect(planCsv('contacts', `Name,${header}\nAnna,${value}`).columnMapping).toEqual([
      'name',
      null,
    ]);
  });

  it('prefers a full name to its parts', () => {
    expect(
      planCsv('contacts', 'Name,Given Name,Family Name\nDr Anna Berg,Anna,Berg').inputs,
    ).toMatchObject([{ name: 'Dr Anna Berg' }]);
  });

  it("keeps a boat's private columns out of its public fields", () => {
    expect(
      planCsv('boats', 'Make,Model,Owner,Commission,Notes\nPardo,38,Anna Berg,8%,Must sell')
        .columnMapping,
    ).toEqual(['make', 'model', null, null, null]);
  });
});
