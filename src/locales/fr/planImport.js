export default {
  steps: {
    source: 'Importer un plan',
    crop: 'Recadrer',
    scale: 'Régler l’échelle',
    review: 'Vérification',
    rooms: 'Les pièces',
    details: 'Hauteur et toit',
  },
  stepCount: 'Étape {{number}} sur {{total}}',
  keyboardHint: '{{label}} : déplacez-le avec les flèches, plus vite avec Maj',
  unfinished: {
    message: 'Un import de plan n’est pas terminé.',
    action: 'Reprendre',
  },
  leave: {
    action: 'Fermer l’import',
    title: 'Fermer l’import ?',
    later: 'Terminer plus tard',
    laterHint: 'Votre travail reste sur cet appareil',
    discard: 'Abandonner cet import',
    discardHint: 'L’image et vos corrections sont supprimées',
  },
  source: {
    choose: 'Choisir une image ou un PDF',
    drop: 'ou déposez ou collez le fichier ici',
    formats: 'JPEG, PNG, WebP ou PDF, jusqu’à 50 Mo',
    camera: 'Photo',
    gallery: 'Ouvrir la galerie',
    openSettings: 'Ouvrir les réglages',
    opening: 'Ouverture du fichier…',
    galleryShort: 'Galerie',
    replacesImage: 'Une nouvelle image recommence l’import.',
    keepImage: 'Garder l’actuelle',
    privacy: 'Le plan est lu sur cet appareil, même hors ligne.',
    tipsTitle: 'Pour un bon résultat',
    tips: {
      flat: 'Posez la feuille à plat, bien éclairée',
      above: 'Tenez le téléphone juste au-dessus',
      length: 'Gardez une cote connue dans le cadre',
    },
  },
  pages: {
    title: 'Sur quelle page est le plan ?',
    page: 'Page {{number}}',
    otherFile: 'Choisir un autre fichier',
  },
  crop: {
    topLeft: 'Coin supérieur gauche',
    bottomRight: 'Coin inférieur droit',
    image: 'Image à recadrer',
    hint: 'Cadrez un seul niveau, sans le cartouche ni les autres dessins.',
    upperHint: 'Cadrez un seul niveau, orienté comme celui du dessous.',
    turn: 'Pivoter',
    reset: 'Annuler le recadrage',
  },
  scale: {
    firstPoint: 'Premier point',
    secondPoint: 'Second point',
    image: 'Image sur laquelle placer deux points',
    hints: {
      first:
        'Touchez une extrémité d’une cote connue, la plus longue possible.',
      second: 'Touchez maintenant l’autre extrémité.',
      adjust: 'Amenez chaque point sur son repère, puis saisissez la longueur.',
    },
    length: 'Longueur réelle',
    units: { metric: 'm', imperial: 'pi' },
    cropSize: 'L’image recadrée couvre {{width}} × {{depth}}.',
    millimetres: 'Les cotes sont souvent en millimètres : 3600 vaut 3,60 m.',
    detect: 'Détecter les murs',
    corrections: {
      title: 'Garder vos corrections ?',
      keep: 'Garder mes corrections',
      keepHint: 'L’ébauche est mise à la nouvelle échelle',
      detect: 'Relancer la détection',
      detectHint: 'Vos corrections et les noms des pièces sont perdus',
    },
  },
  detection: {
    title: 'Lecture du plan',
    progress: 'Recherche des murs, portes et fenêtres…',

    noWalls: 'Aucun mur détecté — essayez une photo plus à plat et plus nette',
    failedHint: 'Une échelle fausse peut aussi masquer les murs.',
    otherImage: 'Essayer une autre image',
    checkScale: 'Vérifier l’échelle',
    drawManually: 'Dessiner sur l’image',
  },
  review: {
    banner:
      'Ébauche — vérifiez chaque cote. Les murs courbes et les photos de biais ne sont pas pris en charge.',
    sizeLabel: 'Largeur × profondeur',
    noWalls: 'Aucun mur',
    rooms_one: '{{count}} pièce',
    rooms_other: '{{count}} pièces',
    unclosedWalls_one: '{{count}} mur non raccordé',
    unclosedWalls_other: '{{count}} murs non raccordés',
    setScale: 'Revoir l’échelle',
    adjust: 'Ajuster l’ébauche',
    crop: 'Recadrer ou pivoter à nouveau',
    cropHint: 'Si d’autres dessins ont été pris pour des murs',
    move: 'Aligner sur le niveau du dessous',
    moveHint: 'Déplacer tout le niveau avec son image',
    drawHint: 'Retirer les murs détectés et tracer les vôtres',
    warnings: {
      scale:
        'Ces pièces ont une taille inhabituelle. Vérifiez la longueur saisie et son unité.',
      tilt: 'Beaucoup de murs ne sont pas d’équerre. Si la photo est de biais, reprenez-la bien de face.',
    },
    guideTitle: 'À vérifier',
    guide: {
      walls: {
        title: 'Murs',
        hint: 'Tracez ceux qui ne sont pas bleus, supprimez ceux en trop.',
      },
      doors: {
        title: 'Portes',
        hint: 'Choisissez-en une pour en faire une fenêtre ou un passage.',
      },
      windows: {
        title: 'Fenêtres',
        hint: 'Elles ont une hauteur courante, que vous pouvez changer.',
      },
      rooms: {
        title: 'Pièces',
        hint: 'Une pièce non colorée n’est pas entièrement fermée.',
      },
    },
    moves: {
      left: 'Déplacer à gauche',
      up: 'Déplacer vers le haut',
      down: 'Déplacer vers le bas',
      right: 'Déplacer à droite',
    },
    moveStep: 'Déplacer de {{distance}} ; appuyer pour changer',
  },
  rooms: {
    image: 'Pièces du plan',
    position: 'Pièce {{number}} sur {{total}}',
    previous: 'Pièce précédente',
    next: 'Suivante',
    acceptRest: 'Tout accepter',
    type: 'Quelle est cette pièce ?',
    name: 'Nom (facultatif)',
    empty: {
      title: 'Aucune pièce fermée',
      message:
        'Une pièce apparaît quand des murs l’entourent. Raccordez-les maintenant, ou plus tard dans l’éditeur.',
      action: 'Raccorder les murs',
    },
  },
  details: {
    intro: 'Un plan ne montre pas ces deux éléments, et le devis en a besoin.',
    closeWalls: 'Vérifier',
    wallHeight: 'Hauteur des murs',
    wallHeightHint: 'Du sol au sommet du mur.',
    roofType: 'Type de toiture',
    keepImage: 'Garder l’image sous le plan',
    keepImageHint: 'Pour tracer ce qui manque encore',
    confirm: 'Confirmer et ouvrir le plan',
  },
  refusals: {
    cameraDenied:
      'Lintel n’a pas accès à l’appareil photo. Vous pouvez choisir une photo dans la galerie.',
    cameraUnavailable:
      'L’appareil photo n’est pas disponible. Vous pouvez choisir une photo dans la galerie.',
    galleryDenied:
      'Lintel n’a pas accès à vos photos. Autorisez-le dans les réglages.',
    galleryFailed:
      'La galerie n’a pas pu fournir cette photo. Téléchargez-la sur cet appareil, ou choisissez-la comme fichier.',
    fileTooLarge:
      'Ce fichier dépasse 50 Mo. Enregistrez seulement la page du plan, ou faites-en une capture d’écran.',
    emptyFile: 'Ce fichier est vide. Téléchargez-le à nouveau.',
    unknownFormat:
      'Ce fichier n’est ni une image ni un PDF. Choisissez un fichier JPEG, PNG, WebP ou PDF.',
    cadFile: 'C’est un dessin de CAO (DWG ou DXF). Demandez-le en PDF.',
    unsupportedFormat:
      'Cet appareil ne lit pas les images {{format}}. Enregistrez la vôtre en JPEG ou en PNG, ou faites-en une capture d’écran.',
    damagedImage:
      'Cette image est endommagée ou incomplète. Téléchargez-la à nouveau, ou reprenez la photo.',
    damagedPdf:
      'Ce PDF est endommagé ou incomplet. Téléchargez-le à nouveau, ou demandez une autre copie.',
    lockedPdf:
      'Ce PDF est protégé par un mot de passe. Demandez une copie non protégée, ou ouvrez-le et faites une capture d’écran du plan.',
    tooManyPixels:
      'Cette image dépasse {{limit}} mégapixels. Choisissez une copie plus petite.',
    imageTooSmall:
      'Cette image ne fait que {{width}} × {{height}} pixels. Choisissez une copie plus grande.',
    blankImage: 'Cette image est vide. Choisissez-en une autre.',
    blankPage:
      'Cette page est vide, ou son scan est endommagé. Choisissez une autre page ou un autre fichier.',
    pointsMissing:
      'Touchez d’abord les deux extrémités de la cote sur l’image.',
    pointsTooClose:
      'Les deux points doivent être distants d’au moins {{limit}} px sur l’image. Choisissez une longueur plus grande.',
    noWalls: 'Dessinez au moins un mur pour continuer.',
    openingDoesNotFit:
      'Une porte ou une fenêtre en rouge ne tient pas dans son mur. Redimensionnez-la ou supprimez-la.',
    wallsTooLow:
      'Les portes et les fenêtres demandent des murs d’au moins {{limit, length}}.',
  },
};
