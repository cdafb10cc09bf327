components:
  schemas:
    Rules:
      description: An omitted rule has the sport's default. Another sport's rule is ignored.
      type: object
      additionalProperties: false
      properties:
        setsToWin: { type: integer, minimum: 1, maximum: 4 }
        pointsPerSet: { type: integer, minimum: 3, maximum: 50 }
        finalSetPoints: { type: integer, minimum: 3, maximum: 50 }
        pointCap:
          description: The score that wins a set without a lead of 2.
          type: [integer, 'null']
          minimum: 3
          maximum: 99
        scoringMode: { type: string, enum: [side_out, rally], description: Pickleball only. }
        gamesPerSet: { type: integer, minimum: 2, maximum: 9, description: Tennis only. }
        hasAdvantage: { type: boolean, description: Tennis only. }
        finalSet:
          description: Tennis only.
          type: string
          enum: [tiebreak, advantage, match_tiebreak]
    Payloads:
      type: object
      additionalProperties: false
      properties:
        rally:
          type: object
          additionalProperties: false
          required: [team]
          properties:
            team: { $ref: '#/components/schemas/Team' }
            scorerId: { $ref: '../common.yaml#/components/schemas/Id' }
        serve_changed:
          description: The first server, the toss before a deciding set, or a correction.
          type: object
          additionalProperties: false
          required: [team]
          properties:
            team: { $ref: '#/components/schemas/Team' }
            serverId: { $ref: '../common.yaml#/components/schemas/Id' }
            receiverId: { $ref: '../common.yaml#/components/schemas/Id' }
        play_paused: { type: object, additionalProperties: false }
        play_resumed: { type: object, additionalProperties: false }
        sets_replaced:
          description: Corrects the set scores of a live match.
          type: object
          additionalProperties: false
          required: [sets]
          properties:
            sets: { $ref: '#/components/schemas/SetScores' }
        result_entered:
          description: Replaces the set scores and ends the match.
          type: object
          additionalProperties: false
          required: [sets]
          properties:
            sets: { $ref: '#/components/schemas/SetScores' }
            isEndedEarly: { type: boolean }
    Team: { type: string, enum: [A, B] }
    SetScores:
      description: Points, or games in tennis. A match tiebreak is given in points.
      type: array
      minItems: 1
      maxItems: 7
      items:
        type: object
        additionalProperties: false
        required: [A, B]
        properties:
          A: { type: integer, minimum: 0, maximum: 99 }
          B: { type: integer, minimum: 0, maximum: 99 }
