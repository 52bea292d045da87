import type { CostCategory, Fuel, WorkType } from '../records/vocabulary';

// These words are part of the file format, not of the screens: a file in any of the languages must read back
// whichever one the app speaks, and after any rewording of the app.

export const CSV_LANGUAGES = ['en', 'fr', 'it', 'de', 'es', 'pt', 'nl'] as const;
export type CsvLanguage = (typeof CSV_LANGUAGES)[number];

/** Each value has one spelling for each language, with `|` between them. */
export type CsvWords<Key extends string> = Record<Key, string>;

/** In the order of the file. */
export const CSV_HEADERS = {
  date: 'Date|Date|Data|Datum|Fecha|Data|Datum',
  vehicle: 'Vehicle|Véhicule|Veicolo|Fahrzeug|Vehículo|Veículo|Voertuig',
  plate: 'Plate|Immatriculation|Targa|Kennzeichen|Matrícula|Matrícula|Kenteken',
  kind: 'Entry|Saisie|Voce|Eintrag|Registro|Registo|Invoer',
  type: 'Type|Type|Tipo|Art|Tipo|Tipo|Soort',
  total: 'Amount|Montant|Importo|Betrag|Importe|Montante|Bedrag',
  currency: 'Currency|Devise|Valuta|Währung|Moneda|Moeda|Valuta',
  odometer: 'Odometer|Compteur|Contachilometri|Tachostand|Cuentakilómetros|Conta-quilómetros|Tellerstand',
  distanceUnit:
    'Distance unit|Unité de distance|Unità di distanza|Streckeneinheit|Unidad de distancia|Unidade de distância|Afstandseenheid',
  quantity: 'Quantity|Quantité|Quantità|Menge|Cantidad|Quantidade|Hoeveelheid',
  quantityUnit:
    'Quantity unit|Unité de quantité|Unità di quantità|Mengeneinheit|Unidad de cantidad|Unidade de quantidade|Hoeveelheidseenheid',
  unitPrice: 'Unit price|Prix unitaire|Prezzo unitario|Einzelpreis|Precio unitario|Preço unitário|Eenheidsprijs',
  full: 'Full tank|Plein|Pieno|Vollgetankt|Depósito lleno|Depósito cheio|Volle tank',
  missed:
    'Missed one before|Plein précédent oublié|Precedente saltato|Vorherige verpasst|Anterior omitido|Anterior em falta|Vorige gemist',
  confirmed:
    'Long range confirmed|Longue autonomie confirmée|Lunga percorrenza confermata|Hohe Reichweite bestätigt|Gran autonomía confirmada|Grande autonomia confirmada|Groot bereik bevestigd',
  excluded:
    'Distance left out|Distance exclue|Distanza esclusa|Ausgenommene Strecke|Distancia excluida|Distância excluída|Uitgesloten afstand',
  place: 'Place|Lieu|Luogo|Ort|Lugar|Local|Plaats',
  note: 'Note|Note|Nota|Notiz|Nota|Nota|Notitie',
  workedOut: 'Worked out|Calculé|Calcolato|Berechnet|Calculado|Calculado|Berekend',
  paidAmount: 'Amount paid|Montant payé|Importo pagato|Gezahlter Betrag|Importe pagado|Montante pago|Betaald bedrag',
  paidCurrency: 'Currency paid|Devise payée|Valuta pagata|Gezahlte Währung|Moneda pagada|Moeda paga|Betaalde valuta',
  rate: 'Rate|Taux|Cambio|Kurs|Cambio|Câmbio|Koers',
  workTitle:
    'Title of work|Intitulé des travaux|Titolo del lavoro|Titel der Arbeit|Título del trabajo|Título do trabalho|Titel van het werk',
  workCost:
    'Cost of work|Coût des travaux|Costo del lavoro|Kosten der Arbeit|Coste del trabajo|Custo do trabalho|Kosten van het werk',
};
export type CsvColumn = keyof typeof CSV_HEADERS;

export const CSV_KINDS = {
  fill: 'Fill-up|Plein|Rifornimento|Tankung|Repostaje|Abastecimento|Tankbeurt',
  job: 'Maintenance|Entretien|Manutenzione|Wartung|Mantenimiento|Manutenção|Onderhoud',
  expense: 'Expense|Dépense|Spesa|Ausgabe|Gasto|Despesa|Uitgave',
  reading: CSV_HEADERS.odometer,
  piece: 'Work|Travaux|Lavoro|Arbeit|Trabajo|Trabalho|Werk',
};

export const CSV_FLAGS = { yes: 'Yes|Oui|Sì|Ja|Sí|Sim|Ja', no: 'No|Non|No|Nein|No|Não|Nee' };

const REPAIR = 'Repair|Réparation|Riparazione|Reparatur|Reparación|Reparação|Reparatie';
const OTHER = 'Other|Autre|Altro|Sonstiges|Otro|Outro|Overig';

export const CSV_FUELS: CsvWords<Fuel> = {
  petrol: 'Petrol|Essence|Benzina|Benzin|Gasolina|Gasolina|Benzine',
  diesel: 'Diesel|Gazole|Gasolio|Diesel|Diésel|Gasóleo|Diesel',
  lpg: 'LPG|GPL|GPL|Autogas|GLP|GPL|LPG',
  ethanol: 'Ethanol|Éthanol|Etanolo|Ethanol|Etanol|Etanol|Ethanol',
  cng: 'CNG|GNV|Metano|Erdgas|GNC|GNC|CNG',
  electricity: 'Electricity|Électricité|Elettricità|Strom|Electricidad|Eletricidade|Elektriciteit',
};

export const CSV_WORK: CsvWords<WorkType> = {
  service: 'Service|Révision|Tagliando|Inspektion|Revisión|Revisão|Onderhoudsbeurt',
  oil: 'Oil change|Vidange|Cambio olio|Ölwechsel|Cambio de aceite|Mudança de óleo|Olie verversen',
  tires: 'Tires|Pneus|Pneumatici|Reifen|Neumáticos|Pneus|Banden',
  brakes: 'Brakes|Freins|Freni|Bremsen|Frenos|Travões|Remmen',
  inspection: 'Inspection|Contrôle technique|Revisione|Hauptuntersuchung|ITV|Inspeção|APK',
  repair: REPAIR,
  other: OTHER,
};

export const CSV_CATEGORIES: CsvWords<CostCategory> = {
  fuel: 'Fuel|Carburant|Carburante|Kraftstoff|Combustible|Combustível|Brandstof',
  insurance: 'Insurance|Assurance|Assicurazione|Versicherung|Seguro|Seguro|Verzekering',
  repair: REPAIR,
  maintenance: CSV_KINDS.job,
  tax: 'Tax|Taxe|Tassa|Steuer|Impuesto|Imposto|Belasting',
  parking: 'Parking|Stationnement|Parcheggio|Parken|Aparcamiento|Estacionamento|Parkeren',
  toll: 'Toll|Péage|Pedaggio|Maut|Peaje|Portagem|Tol',
  finance: 'Finance|Financement|Finanziamento|Finanzierung|Financiación|Financiamento|Financiering',
  cleaning: 'Cleaning|Lavage|Lavaggio|Pflege|Limpieza|Lavagem|Wassen',
  fines: 'Fines|Amendes|Multe|Bußgelder|Multas|Multas|Boetes',
  other: OTHER,
};
