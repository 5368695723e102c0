export default {
  studio: {
    name: 'Studio',
    description: 'One room with its own kitchen, bathroom and veranda.',
  },
  bedroom2: {
    name: '2-bedroom house',
    description: 'A compact bungalow with a sheltered entrance.',
  },
  bedroom3: {
    name: '3-bedroom house',
    description:
      'A family bungalow with two bathrooms, a dining area and a veranda.',
  },
  bedroom4: {
    name: '4-bedroom house',
    description:
      'Two bedroom wings, one on each side of a central living room.',
  },
  bedroom5: {
    name: '5-bedroom house',
    description:
      'An L-shaped bungalow with a family wing and a separate guest room.',
  },
  bedroom6: {
    name: '6-bedroom house',
    description: 'A large family house around an open courtyard.',
  },
  villa: {
    name: 'Two-storey villa',
    description:
      'Four bedrooms and a balcony upstairs; a guest room and a study below.',
  },
  duplex: {
    name: 'Duplex',
    description:
      'Two homes side by side, each with two storeys and two bedrooms.',
  },
  apartmentBlock: {
    name: 'Apartment block',
    description:
      'Six two-bedroom flats on three levels, around a shared stair.',
  },
  roomNames: {
    balcony: 'Balcony',
    courtyard: 'Courtyard',
    dining: 'Dining',
    ensuite: 'En-suite',
    guestBedroom: 'Guest room',
    hall: 'Hall',
    landing: 'Landing',
    mainBedroom: 'Main bedroom',
    porch: 'Porch',
    showerRoom: 'Shower room',
    stairwell: 'Stairwell',
    store: 'Store',
    studioRoom: 'Main room',
    study: 'Study',
    veranda: 'Veranda',
  },
};
