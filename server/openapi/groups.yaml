paths:
  /groups:
    get:
      operationId: listGroups
      summary: List the groups in which the user is an active member
      responses:
        '200':
          description: The group documents, in the order joined.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [groups]
                properties:
                  groups: { type: array, items: { $ref: '#/components/schemas/Group' } }
        default: { $ref: './common.yaml#/components/responses/Error' }
    post:
      operationId: createGroup
      summary: Create a group that the user owns
      description: Refused with `plan_limit_reached` at the plan's group limit.
      parameters:
        - $ref: './common.yaml#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [id, membershipId, name, sport, upiId]
              properties:
                id: { $ref: './common.yaml#/components/schemas/Id' }
                membershipId: { $ref: './common.yaml#/components/schemas/Id' }
                name: { $ref: './common.yaml#/components/schemas/Name' }
                sport: { $ref: './common.yaml#/components/schemas/Sport' }
                upiId: { $ref: './common.yaml#/components/schemas/UpiId' }
                upiQrPayload: { type: [string, 'null'], maxLength: 2000 }
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

  /groups/{groupId}:
    parameters:
      - $ref: './common.yaml#/components/parameters/GroupId'
    get:
      operationId: getGroup
      summary: Get a group with its roster
      responses:
        '200': { $ref: '#/components/responses/GroupResponse' }
        default: { $ref: './common.yaml#/components/responses/Error' }

components:
  schemas:
    Group:
      type: object
      additionalProperties: false
      required:
        [
          id,
          version,
          name,
          sport,
          inviteCode,
          upiId,
          upiQrPayload,
          ownerId,
          isExample,
          createdAt,
          memberships,
        ]
      properties:
        id: { $ref: './common.yaml#/components/schemas/Id' }
        version: { type: integer, description: Increases with every change to this document. }
        name: { type: string }
        sport: { $ref: './common.yaml#/components/schemas/Sport' }
        inviteCode: { type: [string, 'null'], description: Null unless the user is a captain. }
        upiId: { type: string }
        upiQrPayload: { type: [string, 'null'] }
        ownerId: { $ref: './common.yaml#/components/schemas/Id' }
        isExample: { type: boolean }
        createdAt: { $ref: './common.yaml#/components/schemas/Timestamp' }
        memberships:
          description: Includes archived rows, whose names appear in scorecards and dues.
          type: array
          items: { $ref: './members.yaml#/components/schemas/Membership' }

  responses:
    GroupResponse:
      description: The current group document.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [group]
            properties:
              group: { $ref: '#/components/schemas/Group' }
