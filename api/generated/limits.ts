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
  },
  "PollInput": {
    "question": 200,
    "options": 10,
    "optionsItem": 100
  },
  "QuestionInput": {
    "body": 300
  },
  "CommentInput": {
    "body": 1000
  },
  "SurveyInput": {
    "title": 120,
    "questions": 30
  },
  "SurveyQuestionInput": {
    "prompt": 200,
    "options": 10,
    "optionsItem": 100
  },
  "SurveyResponseInput": {
    "answers": 30
  },
  "SurveyAnswerInput": {
    "value": 1000
  },
  "ScanInput": {
    "code": 200
  },
  "ChallengeInput": {
    "title": 120,
    "description": 500
  },
  "DrawingInput": {
    "prize": 120
  },
  "AnnouncementInput": {
    "title": 120,
    "body": 2000,
    "imageUrl": 100
  },
  "SponsorInput": {
    "name": 120,
    "logoUrl": 100,
    "description": 4000,
    "links": 5
  },
  "SponsorLinkInput": {
    "label": 60,
    "url": 2000
  },
  "PageInput": {
    "title": 120,
    "body": 20000,
    "imageUrl": 100,
    "category": 60,
    "distanceText": 60
  },
  "DocumentInput": {
    "title": 160,
    "fileUrl": 100
  }
} as const;
