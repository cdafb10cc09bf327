components:
  schemas:
    Id:
      type: string
      maxLength: 36
      pattern: '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Timestamp:
      type: string
      format: date-time
      maxLength: 35
      pattern: '^20\d\d-\d\d-\d\dT\d\d:\d\d:[0-5]\d(\.\d+)?(Z|[+-]\d\d:\d\d)$'
    Sport:
      type: string
      enum:
        [
          cricket,
          football,
          futsal,
          hockey,
          basketball,
          kabaddi,
          badminton,
          tennis,
          table_tennis,
          volleyball,
          pickleball,
        ]
    Name:
      description: The server collapses whitespace, and refuses a blank value.
      type: string
      minLength: 1
      maxLength: 60
    Email:
      description: One address, in any letter case.
      type: string
      maxLength: 300
    UpiId:
      description: '`name@bank`, in any letter case.'
      type: string
      maxLength: 150
    Code:
      description: Six characters, in any letter case, with optional spaces or hyphens.
      type: string
      maxLength: 20
    AmountPaise:
      type: integer
      minimum: 0
      maximum: 100000000
    Error:
      type: object
      additionalProperties: false
      required: [code, message, details]
      properties:
        code: { type: string }
        message: { type: string }
        details: { type: object, additionalProperties: true }

  parameters:
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      schema: { $ref: '#/components/schemas/Id' }
    GroupId:
      name: groupId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    MembershipId:
      name: membershipId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    GameId:
      name: gameId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    MatchId:
      name: matchId
      in: path
      required: true
      schema: { $ref: '#/components/schemas/Id' }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200, pattern: '^[\w-]+$' }

  responses:
    NoContent:
      description: The request succeeded.
    Error:
      description: The request was refused or failed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Error' }
