export default {
  steps: {
    source: 'Import a plan',
    crop: 'Crop and turn',
    scale: 'Set the scale',
    review: 'Check the draft',
    rooms: 'Name the rooms',
    details: 'Height and roof',
  },
  stepCount: 'Step {{number}} of {{total}}',
  keyboardHint: '{{label}}: move it with the arrow keys, faster with Shift',
  unfinished: {
    message: 'A plan import is not finished.',
    action: 'Resume',
  },
  leave: {
    action: 'Close the import',
    title: 'Close the import?',
    later: 'Finish later',
    laterHint: 'Your progress stays on this device',
    discard: 'Discard this import',
    discardHint: 'The image and your corrections are removed',
  },
  source: {
    choose: 'Choose an image or a PDF',
    drop: 'or drop or paste it here',
    formats: 'JPEG, PNG, WebP or PDF, up to 50 MB',
    camera: 'Take a photo',
    gallery: 'Open gallery',
    openSettings: 'Open settings',
    opening: 'Opening the file…',
    galleryShort: 'Gallery',
    replacesImage: 'A new image starts the import again.',
    keepImage: 'Keep the current one',
    privacy: 'The plan is read on this device, with no connection.',
    tipsTitle: 'For a good result',
    tips: {
      flat: 'Lay the sheet flat, in even light',
      above: 'Hold the phone straight above it',
      length: 'Include one length that you know',
    },
  },
  pages: {
    title: 'Which page shows the plan?',
    page: 'Page {{number}}',
    otherFile: 'Choose another file',
  },
  crop: {
    topLeft: 'Top left corner',
    bottomRight: 'Bottom right corner',
    image: 'Image to crop',
    hint: 'Drag the corners around one floor, without the title block.',
    upperHint: 'Crop to one floor, turned the same way as the level below.',
    turn: 'Turn',
    reset: 'Reset the crop',
  },
  scale: {
    firstPoint: 'First point',
    secondPoint: 'Second point',
    image: 'Image on which to mark two points',
    hints: {
      first: 'Tap one end of a length that you know. The longer, the better.',
      second: 'Now tap the other end.',
      adjust: 'Drag each point exactly onto its mark, then type the length.',
    },
    length: 'Real length',
    units: { metric: 'm', imperial: 'ft' },
    cropSize: 'The cropped image covers {{width}} × {{depth}}.',
    millimetres: 'Plans often give millimetres: 3600 is 3.60 m.',
    detect: 'Detect walls',
    corrections: {
      title: 'Keep your corrections?',
      keep: 'Keep my corrections',
      keepHint: 'The draft is resized to the new scale',
      detect: 'Detect again',
      detectHint: 'Your corrections and room names are lost',
    },
  },
  detection: {
    title: 'Reading the plan',
    progress: 'Finding walls, doors and windows…',

    noWalls: 'No walls detected — try a flatter, sharper photo',
    failedHint: 'A wrong scale can also hide the walls.',
    otherImage: 'Try another image',
    checkScale: 'Check the scale',
    drawManually: 'Draw over the image',
  },
  review: {
    banner:
      'Draft — check every dimension. Curved walls and angled photos are not supported.',
    sizeLabel: 'Overall width × depth',
    noWalls: 'No walls',
    rooms_one: '{{count}} room',
    rooms_other: '{{count}} rooms',
    unclosedWalls_one: '{{count}} wall does not close',
    unclosedWalls_other: '{{count}} walls do not close',
    setScale: 'Set scale again',
    adjust: 'Adjust the draft',
    crop: 'Crop or turn again',
    cropHint: 'If other drawings were read as walls',
    move: 'Line up with the level below',
    moveHint: 'Move the whole level with its image',
    drawHint: 'Drop the detected walls and trace your own',
    warnings: {
      scale:
        'These rooms have an unusual size. Check the length that you typed, and its unit.',
      tilt: 'Many walls are not square. If the photo is tilted, take it again from straight above.',
    },
    guideTitle: 'What to check',
    guide: {
      walls: {
        title: 'Walls',
        hint: 'Draw any that are not blue, and delete false ones.',
      },
      doors: {
        title: 'Doors',
        hint: 'Select one to turn it into a window or a passage.',
      },
      windows: {
        title: 'Windows',
        hint: 'They start at a usual height, which you can change.',
      },
      rooms: {
        title: 'Rooms',
        hint: 'A room with no tint has a gap in its walls.',
      },
    },
    moves: {
      left: 'Move left',
      up: 'Move up',
      down: 'Move down',
      right: 'Move right',
    },
    moveStep: 'Move by {{distance}}; press to change',
  },
  rooms: {
    image: 'Rooms on the plan',
    position: 'Room {{number}} of {{total}}',
    previous: 'Previous room',
    next: 'Next room',
    acceptRest: 'Accept all',
    type: 'What is this room?',
    name: 'Name (optional)',
    empty: {
      title: 'No closed rooms',
      message:
        'A room appears when walls surround it. Close the gaps now, or later in the editor.',
      action: 'Close the gaps',
    },
  },
  details: {
    intro:
      'A plan does not show these two things, and the estimate needs both.',
    closeWalls: 'Check',
    wallHeight: 'Wall height',
    wallHeightHint: 'From the floor to the top of the wall.',
    roofType: 'Roof type',
    keepImage: 'Keep the image under the plan',
    keepImageHint: 'To trace what is still missing',
    confirm: 'Confirm and open the plan',
  },
  refusals: {
    cameraDenied:
      'Lintel is not allowed to use the camera. You can choose a photo from the gallery instead.',
    cameraUnavailable:
      'The camera is not available. You can choose a photo from the gallery instead.',
    galleryDenied:
      'Lintel is not allowed to open your photos. Allow it in the settings.',
    galleryFailed:
      'The gallery could not hand over that photo. Download it to this device, or choose it as a file.',
    fileTooLarge:
      'This file is larger than 50 MB. Save only the page with the plan, or take a screenshot of it.',
    emptyFile: 'This file is empty. Download it again.',
    unknownFormat:
      'This file is not an image or a PDF. Choose a JPEG, PNG, WebP or PDF file.',
    cadFile: 'This is a CAD drawing (DWG or DXF). Ask for it as a PDF.',
    unsupportedFormat:
      'This device cannot read {{format}} images. Save it as a JPEG or PNG, or take a screenshot of it.',
    damagedImage:
      'This image is damaged or incomplete. Download it again, or take a new photo.',
    damagedPdf:
      'This PDF is damaged or incomplete. Download it again, or ask for a new copy.',
    lockedPdf:
      'This PDF is locked with a password. Ask for an unlocked copy, or open it and take a screenshot of the plan.',
    tooManyPixels:
      'This image has more than {{limit}} megapixels. Choose a smaller copy.',
    imageTooSmall:
      'This image is only {{width}} × {{height}} pixels. Choose a larger copy.',
    blankImage: 'This image is blank. Choose another one.',
    blankPage:
      'This page is blank, or its scan is damaged. Choose another page or file.',
    pointsMissing: 'Tap the two ends of the length on the image first.',
    pointsTooClose:
      'The two points must be at least {{limit}} px apart on the image. Choose a longer length.',
    noWalls: 'Draw at least one wall to continue.',
    openingDoesNotFit:
      'A door or window shown in red does not fit its wall. Resize or delete it.',
    wallsTooLow:
      'The doors and windows need walls of at least {{limit, length}}.',
  },
};
