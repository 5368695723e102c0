export default {
  canvas: 'Plan : {{level}}',
  keyboardCursor:
    'Curseur : les flèches le déplacent, Maj va plus loin, Entrée clique.',
  toolBar: 'Outils',
  selection: 'Sélection',
  import: 'Importer',
  turn: 'Pivoter de 90°',
  tools: {
    select: 'Choisir',
    wall: 'Mur',
    room: 'Pièce',
    door: 'Porte',
    window: 'Fenêtre',
    stair: 'Escalier',
    measure: 'Mesure',
  },
  hints: {
    emptyLevel: 'Commencez avec l’outil Pièce ou Mur.',
    select: { idle: 'Touchez pour modifier, glissez pour déplacer.' },
    wall: {
      idle: 'Tracez un mur, ou touchez son point de départ.',
      drawing: 'Touchez l’angle suivant ou tapez la cote.',
    },
    room: {
      idle: 'Tracez la pièce ou tapez ses cotes intérieures.',
      sizing: 'Touchez l’angle opposé.',
      placing: 'Touchez le plan pour placer la pièce.',
    },
    door: { idle: 'Touchez un mur pour y placer l’ouverture.' },
    window: { idle: 'Touchez un mur pour y placer la fenêtre.' },
    stair: { idle: 'Glissez de la première marche vers l’arrivée.' },
    measure: {
      idle: 'Glissez d’un point à l’autre pour mesurer.',
      measuring: 'Touchez le second point.',
      measured: 'Glissez ou touchez pour mesurer à nouveau.',
    },
  },
  settings: {
    wall: 'Nouveaux murs',
    door: 'Nouvelles portes',
    window: 'Nouvelles fenêtres',
  },
  roomWalls: 'Murs de {{thickness}}',
  variants: { wall: 'Sans mur', room: 'Véranda', door: 'Passage' },
  drawTowards: {
    left: 'Tracer vers la gauche',
    up: 'Tracer vers le haut',
    down: 'Tracer vers le bas',
    right: 'Tracer vers la droite',
  },
  newRoom: {
    width: 'Largeur de la nouvelle pièce',
    depth: 'Profondeur de la nouvelle pièce',
    add: 'Ajouter la pièce',
  },
  view: {
    furniture: 'Afficher le mobilier',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    fit: 'Ajuster à l’écran',
  },
  destinations: { Viewer: '3D', Estimate: 'Devis', Export: 'Exporter' },
  live: {
    floorArea: 'Surface',
    total: 'Coût total',
    referenceTotal: 'Prix de référence',
  },
  dimension: { title: 'Modifier cette cote', label: 'Nouvelle longueur' },
  fields: {
    name: 'Nom',
    type: 'Type',
    finishLevel: 'Niveau de finition',
    material: 'Matériau',
    length: 'Longueur',
    width: 'Largeur',
    depth: 'Profondeur',
    height: 'Hauteur',
    thickness: 'Épaisseur',
    sillHeight: 'Allège',
    steps: 'Marches',
    rotation: 'Angle (°)',
    x: 'Centre X',
    y: 'Centre Y',
    x1: 'Départ X',
    y1: 'Départ Y',
    x2: 'Arrivée X',
    y2: 'Arrivée Y',
  },
  distanceFrom: {
    left: 'Écart gauche',
    right: 'Écart droit',
    top: 'Écart haut',
    bottom: 'Écart bas',
  },
  wall: {
    outer: 'Mur extérieur',
    inner: 'Mur intérieur',
    open: 'Côté ouvert',
    summary: '{{length}} de maçonnerie\n{{area}}, baies déduites',
    openSummary: 'La limite d’une pièce, sans mur',
    split: 'Scinder',
    splitTitle: 'Scinder le mur',
    centreLine: 'Axe du mur',
    add: {
      door: 'Ajouter une porte',
      window: 'Ajouter une fenêtre',
      passage: 'Ajouter un passage',
    },
  },
  opening: {
    outside: 'Extérieur',
    threshold: 'Hauteur du seuil',
    flipHinge: 'Côté des gonds',
    flipSide: 'Sens d’ouverture',
    doesNotFit: 'Elle ne tient pas dans son mur. Déplacez-la ou réduisez-la.',
  },
  stair: {
    summary: 'Marches de {{rise}} · Giron {{going}}',
    reverse: 'Inverser',
    steep:
      'Cet escalier est raide. Allongez-le, ou changez le nombre de marches.',
    noLevelAbove:
      'Il n’y a pas encore de niveau au-dessus. Ajoutez-en un pour cet escalier.',
  },
  room: {
    summary: '{{area}} · Périmètre {{perimeter}}',
    overallWidth: 'Largeur totale',
    overallDepth: 'Profondeur totale',
    courtyard: 'Cour intérieure',
    courtyardHint: 'À ciel ouvert : ni dalle, ni toiture, ni surface comptée',
    contents: 'Dans cette pièce',
    walls: {
      left: 'Mur de gauche',
      right: 'Mur de droite',
      top: 'Mur du haut',
      bottom: 'Mur du bas',
    },
    resetFurniture: 'Replacer le mobilier',
  },
  levels: {
    title: 'Niveaux',
    groundShort: 'RDC',
    options: 'Options du niveau',
    add: 'Ajouter un niveau',
    summary: '{{area}} · {{height}} de sol à sol',
    rooms_one: '{{count}} pièce',
    rooms_other: '{{count}} pièces',
    emptyHint:
      'Tracez une pièce, puis la suivante contre elle : elles partagent un mur. Les cotes sont intérieures, de nu à nu.',
    floorHeight: 'Hauteur d’étage',
    floorHeightHint:
      'De sol à sol. Les murs toute hauteur et les escaliers suivent.',
    showUnderlay: 'Afficher l’image importée',
    removeUnderlay: 'Retirer l’image importée',
    delete: 'Supprimer le niveau',
    deleteTitle: 'Supprimer « {{level}} » ?',
    deleteMessage:
      'Ses murs, ses pièces et ses escaliers sont supprimés avec lui. Vous pourrez revenir en arrière.',
    contents: {
      outerWalls: {
        title: 'À partir des murs extérieurs',
        hint: 'Le contour de « {{level}} », prêt à cloisonner',
      },
      copy: {
        title: 'Par copie',
        hint: 'Les pièces de « {{level}} ». Les portes extérieures deviennent des fenêtres',
      },
      empty: { title: 'Vide', hint: 'À tracer par-dessus le niveau inférieur' },
      image: {
        title: 'À partir d’une image',
        hint: 'Une photo, un scan ou un PDF de son plan',
      },
    },
  },
  refusals: {
    wallTooShort: 'Un mur doit mesurer au moins {{limit, length}}.',
    wallTooLong: 'Un mur ne peut pas dépasser {{limit, length}}.',
    wallExists: 'Il y a déjà un mur ici.',
    tooManyWalls:
      'Un niveau ne peut pas compter plus de {{limit, number}} murs.',
    tooManyLevels: 'Un projet ne peut pas compter plus de {{limit}} niveaux.',
    lastLevel: 'Un projet doit garder au moins un niveau.',
    outsideSheet:
      'Le plan doit rester à moins de {{limit, length}} de son origine.',
    selfCrossing: 'Les murs d’une pièce ne peuvent pas se croiser.',
    roomLost:
      'Il ne resterait plus de place pour une pièce. Pour la retirer, supprimez son mur.',
    roomTooSmall:
      'Une pièce doit mesurer au moins {{limit, length}} dans chaque sens.',
    roomExists: 'Il y a déjà une pièce ici.',
    roomOverlaps:
      'Deux pièces ne peuvent pas se chevaucher. Placez-la contre un mur, ou tout entière dans une pièce.',
    roomWallsShared:
      'Tous ces murs servent à d’autres pièces. Supprimez-en un pour réunir cette pièce à sa voisine.',
    sizeUnreachable:
      'Cette forme ne peut pas prendre cette cote. Déplacez ses murs un par un.',
    splitOutsideWall:
      'Scindez le mur entre ses extrémités. Il mesure {{wallLength, length}}.',
    splitInOpening:
      'Un mur ne peut pas être scindé au droit d’une porte ou d’une fenêtre.',
    openingNeedsWall:
      'Les portes et les fenêtres se placent dans un mur. Touchez-en un.',
    opening: {
      openWall:
        'Un côté ouvert ne peut recevoir ni porte ni fenêtre. Supprimez-les d’abord.',
      tooWide:
        'Une ouverture de {{width, length}} ne tient pas dans un mur de {{wallLength, length}}.',
      outsideWall:
        'Une porte ou une fenêtre dépasserait l’extrémité de son mur.',
      tooTall:
        'Une ouverture qui monte à {{top, length}} ne tient pas dans un mur haut de {{wallHeight, length}}.',
      crossesWall: 'Un mur buterait dans une porte ou une fenêtre.',
      overlapsOpening: 'Deux ouvertures se chevaucheraient.',
    },
  },
};
