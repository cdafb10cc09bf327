paths:
  /dues:
    get:
      operationId: getDues
      summary: List the open shares that the user pays or collects
      description: Includes groups in which the user is archived.
      responses:
        '200':
          description: The user's dues.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HomeDues' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}/dues/{membershipId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
      - $ref: './common.yaml#/components/parameters/MembershipId'
    get:
      operationId: getMemberDues
      summary: Get the total that one player owes in a group
      responses:
        '200':
          description: The total for games that have started.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [owedPaise, gameCount]
                properties:
                  owedPaise: { type: integer }
                  gameCount: { type: integer }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    HomeDues:
      type: object
      required: [dueList]
      properties:
        dueList: { $ref: '#/components/schemas/DueList' }
    DueList:
      type: object
      additionalProperties: false
      required: [id, dues, isTruncated]
      properties:
        id: { type: string, description: The user's id. }
        dues: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/Due' } }
        isTruncated: { type: boolean, description: Whether older dues were omitted. }
    Due:
      description: One open share, with what is needed to settle it without the game or the group.
      type: object
      additionalProperties: false
      required:
        [
          gameId,
          gameVersion,
          gameStatus,
          groupName,
          sport,
          startsAt,
          split,
          payer,
          collector,
          collectorUpiId,
          membershipId,
          splitPaise,
          isDifferenceSettled,
          hasPayLink,
          payments,
        ]
      properties:
        gameId: { $ref: './common.yaml#/components/schemas/Id' }
        gameVersion: { type: integer }
        gameStatus: { type: string, enum: [scheduled, live, completed, cancelled] }
        groupName: { type: string }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        startsAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        split:
          type: object
          additionalProperties: false
          required: [costPaise, sponsoredPaise, payerCount, roundingPaise]
          properties:
            costPaise: { type: integer }
            sponsoredPaise: { type: integer }
            payerCount: { type: integer }
            roundingPaise: { type: integer }
        payer: { $ref: '#/components/schemas/DuePerson' }
        collector: { $ref: '#/components/schemas/DuePerson' }
        collectorUpiId: { type: [string, 'null'], description: Never null while money is owed. }
        membershipId: { $ref: './common.yaml#/components/schemas/Id' }
        splitPaise: { type: integer, description: The payer's part of the current split. }
        isDifferenceSettled: { type: boolean }
        hasPayLink: { type: boolean }
        payments: { type: array, items: { $ref: './payments.yaml#/components/schemas/Payment' } }
    DuePerson:
      type: object
      additionalProperties: false
      required: [id, userId, name, isArchived]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        userId: { type: [string, 'null'] }
        name: { type: string }
        isArchived: { type: boolean }
