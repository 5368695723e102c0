export default {
  studio: {
    name: 'Studio',
    description: 'Une pièce avec cuisine, salle de bains et véranda.',
  },
  bedroom2: {
    name: 'Maison 2 chambres',
    description: 'Un plain-pied compact avec une entrée abritée.',
  },
  bedroom3: {
    name: 'Maison 3 chambres',
    description:
      'Un plain-pied familial avec deux salles d’eau, un coin repas et une véranda.',
  },
  bedroom4: {
    name: 'Maison 4 chambres',
    description:
      'Deux ailes de chambres de part et d’autre d’un séjour central.',
  },
  bedroom5: {
    name: 'Maison 5 chambres',
    description:
      'Un plain-pied en L avec une aile familiale et une chambre d’amis à l’écart.',
  },
  bedroom6: {
    name: 'Maison 6 chambres',
    description: 'Une grande maison familiale autour d’une cour intérieure.',
  },
  villa: {
    name: 'Villa R+1',
    description:
      'Quatre chambres et un balcon à l’étage, une chambre d’amis et un bureau en bas.',
  },
  duplex: {
    name: 'Duplex jumelés',
    description:
      'Deux logements mitoyens, chacun sur deux niveaux avec deux chambres.',
  },
  apartmentBlock: {
    name: 'Immeuble R+2',
    description:
      'Six appartements de deux chambres sur trois niveaux, avec un escalier commun.',
  },
  roomNames: {
    balcony: 'Balcon',
    courtyard: 'Cour intérieure',
    dining: 'Coin repas',
    ensuite: 'Salle d’eau',
    guestBedroom: 'Chambre d’amis',
    hall: 'Entrée',
    landing: 'Palier',
    mainBedroom: 'Chambre parents',
    porch: 'Porche',
    showerRoom: 'Douche',
    stairwell: 'Cage d’escalier',
    store: 'Débarras',
    studioRoom: 'Pièce principale',
    study: 'Bureau',
    veranda: 'Véranda',
  },
};
