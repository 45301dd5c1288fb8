// Generated from server/openapi.json by `npm run generate`. Do not edit.

export const FIELD_LIMITS = {
  "SessionInput": {
    "title": 500,
    "description": 10000,
    "room": 200,
    "track": 200,
    "virtualRoomUrl": 2000,
    "speakerIds": 50
  },
  "SpeakerInput": {
    "name": 120,
    "title": 160,
    "bio": 4000,
    "photoUrl": 100
  },
  "EventInput": {
    "name": 120,
    "timeZone": 64,
    "location": 120,
    "bannerUrl": 100,
    "drawingRules": 4000
  },
  "RegistrationInput": {
    "code": 40
  },
  "ProfileInput": {
    "displayName": 80,
    "chapter": 80,
    "position": 80,
    "photoUrl": 100,
    "interests": 10,
    "interestsItem": 30,
    "socialLinks": 5,
    "timeZone": 64
  }
} as const;
