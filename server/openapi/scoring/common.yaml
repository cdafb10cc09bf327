components:
  schemas:
    Payloads:
      description: The event types that every sport has.
      type: object
      additionalProperties: false
      properties:
        amend:
          description: '`replacement` has the payload schema of the earlier event `eventId`.'
          type: object
          additionalProperties: false
          required: [eventId, replacement]
          properties:
            eventId: { $ref: '../common.yaml#/components/schemas/Id' }
            replacement: { type: object }
        void:
          type: object
          additionalProperties: false
          required: [eventIds]
          properties:
            eventIds:
              type: array
              minItems: 1
              maxItems: 3000
              items: { $ref: '../common.yaml#/components/schemas/Id' }
        player_added:
          type: object
          additionalProperties: false
          required: [membershipId, team]
          properties:
            membershipId: { $ref: '../common.yaml#/components/schemas/Id' }
            team: { type: string, enum: [A, B] }
        match_ended:
          type: object
          additionalProperties: false
          required: [ending]
          properties:
            ending: { type: string, enum: [by_score, no_result] }
