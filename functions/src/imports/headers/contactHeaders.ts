import type { ImportField } from '../../../../src/domain/importFields';
import { contacts } from '../../../../src/i18n/catalogs/contacts';
import { listPhrases } from '../values/choices';
import { createVocabulary } from '../values/vocabulary';

export const CURRENCY_HEADERS =
  'currency code, price currency, valuta, devise, Währung, moneda, divisa, валюта';
export const BROKER_HEADERS = listPhrases(
  contacts.managedBy,
  'broker, listed by, assigned to, salesperson, sales rep, agent, venditore, agente, responsabile, responsable, commercial, courtier, Betreuer, Makler, Verkäufer, comercial, vendedor, makelaar, verkoper, менеджер, брокер',
);

/** These are a first or a last name when the file has a column for the other one. */
export const findAmbiguousName = createVocabulary({ name: listPhrases(contacts.name) });

export const findContactField = createVocabulary<ImportField>({
  name: listPhrases(
    contacts.name,
    'full name, display name, contact, contact name, client, client name, customer, customer name, nome completo, nome e cognome, cognome e nome, nominativo, cliente, contatto, nom complet, nom et prénom, vollständiger Name, Kunde, Kontakt, Ansprechpartner, nombre completo, nombre y apellidos, contacto, volledige naam, klant, contactpersoon, ФИО, полное имя, клиент',
  ),
  firstName: 'given name, forename, first, prénom, Vorname, nombre de pila, voornaam',
  middleName:
    'additional name, secondo nome, deuxième prénom, weitere Vornamen, segundo nombre, tussenvoegsel, middelste naam, отчество',
  lastName:
    'family name, surname, last, cognome, nom de famille, Nachname, Familienname, apellido, apellidos, achternaam, фамилия',
  company: listPhrases(
    contacts.company,
    "company name, associated company, account name, organization, organisation, organization name, organisation name, società, ditta, ragione sociale, organizzazione, nome azienda, entreprise, nom de l'entreprise, Unternehmen, Firmenname, Unternehmensname, organización, compañía, nombre de la empresa, bedrijfsnaam, organisatie, организация, название компании",
  ),
  phones: listPhrases(contacts['label.phones'], 'phone, phone number, mobile, cellulare'),
  emails: listPhrases(contacts['label.emails'], 'email address'),
  tags: listPhrases(
    contacts.tags,
    'tag, label, category, categories, group, groups, group membership, categoria, categorie, gruppi, Kategorie, Kategorien, Gruppen, categorías, categorieën, категории, теги, группы',
  ),
  notes:
    'note, comment, comments, remarks, description, commenti, annotazioni, remarques, commentaire, commentaires, Notiz, Notizen, Bemerkung, Bemerkungen, Kommentar, nota, notas, comentarios, observaciones, notitie, notities, opmerkingen, заметки, примечание, примечания, комментарий',
  lang: listPhrases(contacts.language, 'preferred language'),
  boatTypes:
    'boat type, tipo di barca, tipo barca, type de bateau, Bootstyp, tipo de barco, boottype, тип лодки',
  lengthMinM: listPhrases(contacts.lengthMin, 'min length, length min, minimum length'),
  lengthMaxM: listPhrases(contacts.lengthMax, 'max length, length max, maximum length'),
  budgetMax: listPhrases(contacts['habit.budget'], 'max budget'),
  currency: CURRENCY_HEADERS,
  homePort: listPhrases(contacts['habit.homePort']),
  marketingConsentAt: listPhrases(
    contacts.marketingConsent,
    'consent date, opt-in date, opt-in time',
  ),
  owner: `${BROKER_HEADERS}, contact owner, owner name, owner email, proprietario, proprietario del contatto, propriétaire, propriétaire du contact, Besitzer, propietario, propietario del contacto, eigenaar, владелец`,
  recordId: 'Keelson ID',
});

/** Address books name dozens of phone and email columns, so one word of the header decides. */
export const findAddressKeyword = createVocabulary({
  phones:
    'phone, telephone, tel, mobile, cell, cellphone, whatsapp, gsm, telefono, cellulare, ufficio, abitazione, portable, Telefon, Telefonnummer, Mobil, Mobiltelefon, Mobilnummer, Handy, Handynummer, Festnetz, Rufnummer, móvil, celular, tfno, telefoon, telefoonnummer, mobiel, мобильный, сотовый',
  emails:
    'email, mail, posta, pec, courriel, messagerie, Mailadresse, Emailadresse, correo, mailadres, emailadres, почта, почты',
  excluded:
    'fax, telefax, факс, pager, telex, type, typ, tipo, тип, label, display, name, nome, nom, nombre, naam, weergavenaam, имя, owner, assistant, assistente, Assistent, asistente, помощника, id',
});
