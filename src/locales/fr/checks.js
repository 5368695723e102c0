export default {
  title: 'Contrôles du plan',
  button_one: 'Contrôles du plan : {{count}} point à corriger',
  button_other: 'Contrôles du plan : {{count}} points à corriger',
  buttonPassed: 'Contrôles du plan : rien à corriger',
  allPassed:
    'Rien à corriger : les murs sont fermés et chaque pièce est accessible.',
  wallNotClosed: {
    title: 'Un mur n’est pas raccordé',
    hint: 'Faites glisser son extrémité sur un autre mur. Un espace ouvert ne compte pas comme une pièce.',
  },
  openingDoesNotFit: {
    title: 'Une porte ou une fenêtre ne tient pas dans son mur',
    hint: 'Déplacez-la ou réduisez-la.',
  },
  stairCrossesWall: {
    title: 'Un escalier traverse un mur',
    hint: 'Déplacez-le, tournez-le ou raccourcissez-le.',
  },
  stairWithoutLanding: {
    title: 'Un escalier ne mène nulle part',
    hint: 'Il doit arriver dans une pièce du niveau supérieur.',
  },
  roomMayBeYard: {
    title: '{{room}}\u00a0: peut-être une cour ou une terrasse',
    hint: 'Son sol et sa toiture sont chiffrés. Si c’est voulu, choisissez son type. Sinon, activez Cour intérieure pour l’espace à ciel ouvert.',
  },
  roomUnreachable: {
    title: '{{room}}\u00a0: aucun accès',
    hint: 'Ajoutez une porte ou un passage qui relie cette pièce à l’entrée.',
  },
  bedroomWithoutWindow: {
    title: '{{room}}\u00a0: aucune fenêtre',
    hint: 'Ajoutez-en une sur un mur extérieur, pour la lumière et l’aération.',
  },
  levelWithoutStair: {
    title: '{{level}}\u00a0: aucun escalier',
    hint: 'Ajoutez un escalier au niveau inférieur.',
  },
  noKitchen: {
    title: 'La maison n’a pas de cuisine',
    hint: 'Donnez le type Cuisine à une pièce pour chiffrer son évier et son plan de travail.',
  },
  noBathroom: {
    title: 'La maison n’a pas de salle de bains',
    hint: 'Donnez le type Salle de bains à une pièce pour chiffrer sa plomberie.',
  },
};
