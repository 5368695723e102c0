export default {
  title: 'Devis estimatif',
  export: 'Exporter',
  tabs: { label: 'Affichage', lots: 'Lots', breakdown: 'Où va l’argent' },
  empty: {
    title: 'Rien à chiffrer pour l’instant',
    plan: 'Dessinez une pièce sur le plan et ses lignes apparaîtront ici. Vous pouvez aussi ajouter vos propres lignes.',
    quick:
      'Ajoutez une pièce et ses lignes apparaîtront ici. Vous pouvez aussi ajouter vos propres lignes.',
  },
  badges: {
    estimated: 'estimé',
    ownQuantity: 'votre quantité',
    withMaterials: 'fournitures comprises',
    deleted: 'supprimée',
    orphaned: 'n’est plus dans le plan',
  },
  costKinds: {
    labour: 'Main-d’œuvre',
    material: 'Matériaux et fournitures',
    combined: 'Fourniture et pose',
  },
  totals: {
    subtotal: 'Sous-total',
    margin: 'Marge ({{pct}})',
    contingency: 'Imprévus ({{pct}})',
    tax: 'Taxes ({{pct}})',
    grandTotal: 'Total général',
  },
  firstPrice: {
    question:
      'Combien coûte un sac de ciment de {{bagKg}} kg là où vous construisez ?',
    reason: 'Ce seul prix met tout le devis dans votre monnaie.',
    label: 'Prix d’un sac',
    submit: 'Utiliser ce prix',
    other: 'Autre article ou autre sac',
  },
  summary: {
    range: 'Environ {{low}} à {{high}}',
    referenceHint: 'Ce montant ne sera réel qu’avec un prix local.',
    directCost:
      'Coût direct seulement, hors marge d’entreprise, livraison, terrain, honoraires et clôture non dessinée.',
    withMargin:
      'Marge comprise, hors livraison, terrain, honoraires et clôture non dessinée.',
    showBasis: 'Ce que couvre ce total',
    floorArea: 'Surface',
    costPerArea: 'Coût moyen',
    overBudget: '{{amount}} au-dessus de votre budget.',
    underBudget: '{{amount}} en dessous de votre budget.',
    affordableArea: 'Ce budget permet environ {{area}}.',
  },
  missing: {
    rooms:
      'Les murs ne ferment encore aucune pièce : ce total ne compte ni sol, ni toiture, ni plomberie, ni électricité.',
    unclosedWalls:
      'Des murs ne sont pas raccordés. Un espace resté ouvert est chiffré sans sol, toiture, plomberie ni électricité.',
    roofedYard:
      'Un espace qui pourrait être une cour ou une terrasse est chiffré avec sol et toiture. Les contrôles du plan l’indiquent.',
    message: 'Reste à ajouter, donc absent de ce total : {{names}}.',
    parts: {
      doors: 'portes',
      windows: 'fenêtres',
      kitchen: 'cuisine',
      bathroom: 'salle de bains',
      stairs: 'escalier',
    },
  },
  checks: {
    title: 'Prochains prix à vérifier',
    doneTitle: 'La liste des prix est confirmée',
    confirmed: '{{pct}} du total repose sur vos propres prix',
    weight: '{{pct}} du total',
  },
  links: {
    Materials: 'Matériaux',
    PriceList: 'Liste des prix',
    Calibration: 'Calibrer',
    BuildingMethod: 'Mode constructif',
  },
  lots: {
    lineCount_one: '{{count}} ligne',
    lineCount_other: '{{count}} lignes',
    estimatedCount_one: '{{count}} estimée',
    estimatedCount_other: '{{count}} estimées',
    excludedCount_one: '{{count}} écartée',
    excludedCount_other: '{{count}} écartées',
    excluded: 'Hors total',
    expandAll: 'Tout ouvrir',
    collapseAll: 'Tout fermer',
  },
  breakdown: {
    chart: 'Part de chaque lot dans le coût',
    largest: 'Lot le plus cher',
    split: 'Main-d’œuvre et matériaux',
  },
  line: {
    add: 'Ajouter une ligne',
    description: 'Désignation',
    quantity: 'Quantité',
    unit: 'Unité',
    unitPrice: 'Prix unitaire',
    lot: 'Lot',
    kind: 'Nature',
    item: 'Origine du prix',
    ownPrice: 'Mon propre prix',
    total: 'Montant de la ligne',
    finishFactor: 'Finition : {{level}}',
    finishHint: 'Le prix unitaire est celui de la finition standard.',
    confirmPrice: 'Confirmer ce prix',
    confirmPriceHint: 'Sinon, il reste une estimation.',
    unitNeedsPrice:
      'Changer d’unité ne convertit rien. Saisissez la quantité et le prix dans la nouvelle unité.',
    sharedPrice: 'Ce prix s’applique partout où l’article est utilisé.',
    quote: 'Saisir le prix par unité de vente',
    priceCovers: 'Ce prix comprend-il les fournitures ?',
    labourOnly: 'Pose seule',
    withMaterials: 'Fourniture et pose',
    restore: 'Rétablir',
    adopt: 'Conserver',
    discard: 'Retirer',
    actionLabel: '{{action}} : {{description}}',
    deleted: 'Ligne supprimée. Vous pouvez la rétablir à la fin de son lot.',
    reset: {
      description: 'Rétablir la désignation',
      quantity: 'Rétablir la quantité',
      unit: 'Rétablir unité, quantité et prix',
      unitPrice: 'Rétablir le prix',
      lot: 'Rétablir le lot',
    },
  },
  working: {
    title: 'Détail du métré',
    uses: 'Main-d’œuvre et matériaux nécessaires',
    plus: 'plus {{term}}',
    less: 'moins {{term}}',
    measured: 'Quantité calculée',
    frameShare:
      'Poteaux, chaînages et linteaux occupent {{pct}} de ce mur : cette part ne prend ni blocs ni mortier.',
  },
  settings: {
    remove: 'Retirer',
    contingencyPct: {
      label: 'Imprévus',
      hint: 'Une réserve pour les surprises, de 0 à 30 %. On garde souvent 10 %.',
    },
    marginPct: {
      label: 'Marge',
      add: 'Ajouter une marge',
      hint: 'Frais généraux et bénéfice, souvent 15 % environ. Les exports l’intègrent aux prix, sauf si vous choisissez de l’afficher.',
    },
    taxPct: {
      label: 'Taxes',
      add: 'Ajouter des taxes',
      hint: 'TVA ou taxe sur les ventes, appliquée à tout ce qui précède.',
    },
    budget: {
      label: 'Budget',
      add: 'Fixer un budget',
      hint: 'Ce que vous pouvez consacrer au bâtiment lui-même.',
    },
  },
  currency: {
    title: 'Passer en {{currency}} ?',
    warning: 'Les prix ne sont pas convertis ; recalibrez.',
    question_one:
      'Le prix que vous avez saisi vaut-il toujours en {{currency}} ?',
    question_other:
      'Les {{count}} prix que vous avez saisis valent-ils toujours en {{currency}} ?',
    keep: 'Oui, garder',
    reset: 'Non, à réestimer',
    confirm: 'Changer de devise',
  },
  prices: {
    title: 'Liste des prix',
    calibrate: 'Calibrer les prix',
    search: 'Rechercher un prix',
    filter: 'Afficher',
    filters: { all: 'Tous', toCheck: 'À vérifier', user: 'Les vôtres' },
    sources: { default: 'par défaut', scaled: 'calibré', user: 'saisi' },
    sourceHints: {
      default:
        'Actuellement {{price}} par {{unit}} : un prix de référence, pas encore dans votre monnaie.',
      scaled:
        'Actuellement {{price}} par {{unit}} : une estimation tirée de votre calibrage.',
      user: 'Actuellement {{price}} par {{unit}} : votre propre prix.',
    },
    perUnit: 'par {{unit}}',
    noMatch:
      'Aucun prix ne correspond. Essayez un autre mot, ou affichez-les tous.',
    quotedBy: 'Unité de vente',
    pricePer: 'Prix par {{unit}}',
    packSize: 'Quantité par {{pack}}',
    equivalent: 'Soit {{price}} par {{unit}}.',
    unusual:
      'C’est loin de l’estimation de {{price}} par {{unit}}. Vérifiez le montant et l’unité.',
    saved: 'Prix enregistré. Le total passe à {{total}}.',
    rescale: {
      title: 'Calibrer les autres prix ?',
      message:
        'Ce sont encore des prix de référence. Calibrés sur celui-ci (× {{factor}}), ils portent le total à {{total}}.',
      correction:
        'Ils sont calibrés sur l’ancien prix de cet article. Calibrés sur le nouveau, ils portent le total à {{total}}.',
      confirm: 'Calibrer',
      cancel: 'Ce prix seulement',
    },
    copy: {
      title: 'Reprendre les prix d’un projet',
      empty: 'Aucun de vos autres projets n’a encore de prix locaux.',
      question: 'Reprendre les prix de « {{name}} » ?',
      message:
        'Ses prix en {{currency}} et le poids de son sac de ciment remplacent ceux de ce projet.',
      confirm: 'Reprendre les prix',
      done: 'Prix repris de « {{name}} ».',
    },
  },
  calibration: {
    title: 'Calibrage des prix',
    intro:
      'Donnez un prix que vous connaissez. Tous ceux que vous n’avez pas saisis sont ajustés en proportion.',
    item: 'Article de référence',
    preview: 'Aperçu',
    basePrice: 'Prix de base',
    factor: 'Coefficient',
    currentTotal: 'Total actuel',
    newTotal: 'Nouveau total',
    done: 'Prix calibrés. Le total passe à {{total}}.',
  },
  method: {
    title: 'Mode constructif',
    intro:
      'Prédimensionnement indicatif, pour le chiffrage seulement. Un ingénieur fixe les vraies dimensions selon votre sol et votre maison.',
    sections: {
      walls: 'Murs et toiture',
      sizes: 'Fondations et ossature',
      services: 'Ciment et réseaux',
    },
    fields: {
      wallSystem: 'Type de mur',
      roofType: 'Type de toiture',
      roofCovering: 'Couverture',
      trenchWidth: 'Largeur des fouilles',
      trenchDepth: 'Profondeur des fouilles',
      footingThickness: 'Épaisseur des semelles',
      groundSlabThickness: 'Épaisseur du dallage',
      upperSlabThickness: 'Épaisseur des dalles hautes',
      columnSpacing: 'Entraxe maximal des poteaux',
      cementBagKg: 'Sac de ciment',
      drainage: 'Assainissement',
      dwellingCount: 'Nombre de logements',
      ground: 'Terrain',
    },
    roofCoverings: {
      metalSheet: 'Tôles',
      clayTile: 'Tuiles de terre cuite',
      concreteTile: 'Tuiles en béton',
      flatSlab: 'Dalle en béton et étanchéité bitumineuse',
    },
    drainageTypes: { septicTank: 'Fosse septique', sewer: 'Tout-à-l’égout' },
    dwellingHint:
      'Chaque logement a son réservoir, ses arrivées, son compteur et son tableau.',
    usual: 'Valeur courante : {{value}}.',
  },
  materials: {
    title: 'Liste des matériaux',
    stage: 'Étape',
    wholeHouse: 'Toute la maison',
    cost: 'Matériaux',
    progress: 'Achats faits : {{purchased}} sur {{total}}',
    hint: 'Les pertes sont comprises et chaque quantité est arrondie à l’unité de vente. Les blocs sont achetés tout faits : les mouler sur place demande environ un sac de ciment de 50 kg de plus pour 25 blocs. Main-d’œuvre, locations et prestations figurent au devis.',
    packDetail: '{{quantity}}, à {{size}} l’unité',
    barDetail: '{{quantity}}, en barres de {{size}}',
    missing: 'Il manque {{quantity}}',
    topUp: 'C’est acheté',
    empty: {
      title: 'Rien à acheter pour l’instant',
      message: 'Ajoutez une pièce au projet et ses matériaux apparaîtront ici.',
    },
  },
  quick: {
    title: 'Estimation rapide',
    empty: {
      title: 'Commencez par vos pièces',
      message:
        'Ajoutez chaque pièce souhaitée, avec sa surface. Il n’y a rien à dessiner.',
    },
    rooms: 'Pièces',
    byLot: 'Totaux par lot',
    showLines: 'Voir toutes les lignes',
    showLinesHint: 'Vérifier et modifier chaque quantité et chaque prix',
    editRoom: 'Modifier la pièce',
    addRoom: 'Ajouter une pièce',
    type: 'Type de pièce',
    area: 'Surface',
    typicalArea: 'Surface courante : {{area}}.',
    finishLevel: 'Niveau de finition',
    finishHint:
      'Carrelage, enduits, plafonds et peinture sont comptés × {{factor}}.',
    count: 'Nombre',
    convert: {
      action: 'Convertir en plan',
      hint: 'Disposer ces pièces, pour les ajuster et les voir en 3D',
      title: 'Convertir en plan ?',
      message:
        'Les pièces sont disposées côte à côte et vos prix sont conservés. Portes et fenêtres restent à ajouter : le total ne les compte qu’une fois dessinées. Le plan remplace cette liste.',
      confirm: 'Convertir',
      done: 'Pièces disposées. Portes et fenêtres restent à ajouter.',
    },
  },
  basis: {
    assumptions: 'Hypothèses',
    exclusions: 'Non compris',
    referencePrices:
      'Les montants sont en prix de référence, pas en monnaie réelle : la liste n’a pas encore été calibrée sur un prix local.',
    range:
      'Le coût devrait se situer entre {{low}} et {{high}} environ ; {{pct}} du total repose sur des prix confirmés.',
    directCost:
      'C’est le coût direct de la main-d’œuvre et des matériaux, pas l’offre d’une entreprise.',
    quick:
      'Longueurs et surfaces viennent de ratios courants par type de pièce, pour une maison de plain-pied.',
    ground: 'Plat, bon sol, fouilles à la main',
  },
  exclusions: {
    margin: 'Frais généraux et marge d’une entreprise',
    tax: 'Taxes',
    delivery: 'Livraison des matériaux',
    outsideWorks: 'Pavage ; clôture et portail, sauf s’ils sont dessinés',
    land: 'Terrain, bornage et étude de sol',
    fees: 'Honoraires, permis, suivi de chantier et gardiennage',
    connections: 'Raccordements à l’eau, à l’égout et à l’électricité ; forage',
    equipment: 'Solaire, eau chaude, placards et mobilier',
    inflation: 'Hausse des prix pendant les travaux',
  },
  refusals: {
    lineTooLarge:
      'Quantité × prix donne un montant trop élevé. Vérifiez les deux.',
    notCalibrated: 'Ce projet n’a pas encore de prix locaux.',
    tooManyRooms: 'Une estimation rapide compte au plus {{limit}} pièces.',
  },
};
