openapi: 3.1.0
info:
  title: Dilasa
  version: 0.1.0
servers:
  - url: /api
security:
  - token: []
paths:
  /programme:
    get:
      summary: The programme's ambulance number, and the server's time for correcting
        a phone's clock
      security: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ambulanceNumber:
                    type: string
                  now:
                    type: string
                    format: date-time
                required:
                  - ambulanceNumber
                  - now
        default:
          $ref: "#/components/responses/Refusal"
  /health:
    get:
      summary: 200 only while the database, the job runner and the relay of socket
        events work
      security: []
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  status:
                    type: string
                    const: ok
                required:
                  - status
        default:
          $ref: "#/components/responses/Refusal"
  /auth/otp/request:
    post:
      summary: Send a sign-in code by SMS
      security: []
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
                language:
                  type: string
                  enum:
                    - en
                    - hi
              required:
                - phone
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties: {}
        default:
          $ref: "#/components/responses/Refusal"
  /auth/otp/verify:
    post:
      summary: Trade a sign-in code for a token; `user` is null when not enrolled
      security: []
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
                code:
                  type: string
                  pattern: ^\d{6}$
              required:
                - phone
                - code
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  token:
                    type: string
                  user:
                    anyOf:
                      - $ref: "#/components/schemas/User"
                      - type: "null"
                required:
                  - token
                  - user
        default:
          $ref: "#/components/responses/Refusal"
  /auth/session:
    delete:
      summary: Revoke this token
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties: {}
        default:
          $ref: "#/components/responses/Refusal"
  /me:
    get:
      summary: The signed-in person; 404 until they are enrolled
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: Change your own name or language
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                language:
                  type: string
                  enum:
                    - en
                    - hi
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Refusal"
  /staff:
    get:
      summary: Active staff, by name
      parameters:
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        name:
                          type: string
                        role:
                          type: string
                          enum:
                            - patient
                            - caregiver
                            - cardiologist
                            - coach
                            - care_manager
                        phone:
                          type: string
                        language:
                          type: string
                          enum:
                            - en
                            - hi
                        createdAt:
                          type: string
                          format: date-time
                        patientCount:
                          type: number
                      required:
                        - id
                        - name
                        - role
                        - phone
                        - language
                        - createdAt
                        - patientCount
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Add a staff member
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
                role:
                  type: string
                  enum:
                    - cardiologist
                    - coach
                    - care_manager
              required:
                - name
                - phone
                - role
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Refusal"
  /staff/{id}/deactivate:
    post:
      summary: Deactivate a staff member, handing any patients to a colleague of the
        same role
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                successorId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/User"
        default:
          $ref: "#/components/responses/Refusal"
  /patients:
    get:
      summary: Your patients, by worst open severity, then count, then oldest alert
      parameters:
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: search
          schema:
            type: string
            maxLength: 80
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        name:
                          type: string
                        phone:
                          type: string
                        dob:
                          type: string
                          format: date
                        address:
                          type: string
                        condition:
                          type: string
                        allergies:
                          type: string
                        riskLevel:
                          type: string
                          enum:
                            - low
                            - moderate
                            - high
                        status:
                          type: string
                          enum:
                            - active
                            - paused
                            - discharged
                        enrolledAt:
                          type: string
                          format: date-time
                        caregiverId:
                          anyOf:
                            - type: string
                              format: uuid
                            - type: "null"
                        cardiologistId:
                          type: string
                          format: uuid
                        coachId:
                          type: string
                          format: uuid
                        careManagerId:
                          type: string
                          format: uuid
                        latest:
                          type: object
                          propertyNames:
                            type: string
                            enum:
                              - blood_pressure
                              - heart_rate
                              - spo2
                              - glucose
                              - weight
                              - steps
                          additionalProperties:
                            type: object
                            properties:
                              id:
                                type: string
                                format: uuid
                              vital:
                                type: string
                                enum:
                                  - blood_pressure
                                  - heart_rate
                                  - spo2
                                  - glucose
                                  - weight
                                  - steps
                              value:
                                type: number
                              diastolic:
                                type:
                                  - number
                                  - "null"
                              source:
                                type: string
                                enum:
                                  - device
                                  - manual
                              takenAt:
                                type: string
                                format: date-time
                              finding:
                                anyOf:
                                  - type: object
                                    properties:
                                      direction:
                                        type: string
                                        enum:
                                          - high
                                          - low
                                      severity:
                                        type: string
                                        enum:
                                          - warning
                                          - critical
                                      gain:
                                        type:
                                          - number
                                          - "null"
                                    required:
                                      - direction
                                      - severity
                                  - type: "null"
                            required:
                              - id
                              - vital
                              - value
                              - diastolic
                              - source
                              - takenAt
                              - finding
                        openAlerts:
                          type: number
                        topAlert:
                          anyOf:
                            - $ref: "#/components/schemas/Alert"
                            - type: "null"
                        offScaleAlerts:
                          type: array
                          items:
                            $ref: "#/components/schemas/Alert"
                      required:
                        - id
                        - name
                        - phone
                        - dob
                        - address
                        - condition
                        - allergies
                        - riskLevel
                        - status
                        - enrolledAt
                        - caregiverId
                        - cardiologistId
                        - coachId
                        - careManagerId
                        - latest
                        - openAlerts
                        - topAlert
                        - offScaleAlerts
                  nextCursor:
                    type:
                      - string
                      - "null"
                  total:
                    type: number
                  withAlerts:
                    type: number
                required:
                  - items
                  - nextCursor
                  - total
                  - withAlerts
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Enrol a patient; the caller becomes their care manager
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
                dob:
                  type: string
                  format: date
                address:
                  type: string
                  minLength: 1
                  maxLength: 300
                riskLevel:
                  type: string
                  enum:
                    - low
                    - moderate
                    - high
                condition:
                  type: string
                  maxLength: 200
                allergies:
                  type: string
                  maxLength: 200
                cardiologistId:
                  type: string
                  format: uuid
                coachId:
                  type: string
                  format: uuid
                caregiver:
                  anyOf:
                    - type: object
                      properties:
                        name:
                          type: string
                          minLength: 1
                          maxLength: 80
                        phone:
                          type: string
                          minLength: 1
                          maxLength: 40
                      required:
                        - name
                        - phone
                    - type: "null"
                consent:
                  type: boolean
                  const: true
                language:
                  default: en
                  type: string
                  enum:
                    - en
                    - hi
              required:
                - name
                - phone
                - dob
                - address
                - riskLevel
                - cardiologistId
                - coachId
                - consent
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Patient"
        default:
          $ref: "#/components/responses/Refusal"
  /patients/{id}:
    get:
      summary: A patient with their care team, ranges and latest vitals
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Patient"
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: Change a profile. The risk level is for the cardiologist, the rest for
        the care manager
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                name:
                  type: string
                  minLength: 1
                  maxLength: 80
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
                dob:
                  type: string
                  format: date
                address:
                  type: string
                  minLength: 1
                  maxLength: 300
                riskLevel:
                  type: string
                  enum:
                    - low
                    - moderate
                    - high
                condition:
                  type: string
                  maxLength: 200
                allergies:
                  type: string
                  maxLength: 200
                cardiologistId:
                  type: string
                  format: uuid
                coachId:
                  type: string
                  format: uuid
                caregiver:
                  anyOf:
                    - type: object
                      properties:
                        name:
                          type: string
                          minLength: 1
                          maxLength: 80
                        phone:
                          type: string
                          minLength: 1
                          maxLength: 40
                      required:
                        - name
                        - phone
                    - type: "null"
                careManagerId:
                  type: string
                  format: uuid
                status:
                  type: string
                  enum:
                    - active
                    - paused
                    - discharged
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Patient"
        default:
          $ref: "#/components/responses/Refusal"
  /caregivers/find:
    post:
      summary: The name of the caregiver who already has this phone, to confirm before
        linking them
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                phone:
                  type: string
                  minLength: 1
                  maxLength: 40
              required:
                - phone
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  name:
                    type:
                      - string
                      - "null"
                required:
                  - name
        default:
          $ref: "#/components/responses/Refusal"
  /devices:
    get:
      summary: "A patient's devices: the one of each kind that was paired last"
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        patientId:
                          type: string
                          format: uuid
                        kind:
                          type: string
                          enum:
                            - bp
                            - tracker
                            - glucometer
                            - scale
                            - ecg
                            - oximeter
                        serial:
                          type: string
                        pairedAt:
                          type: string
                          format: date-time
                      required:
                        - id
                        - patientId
                        - kind
                        - serial
                        - pairedAt
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Record a paired device. Pairing a serial again answers with the same
        device
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                kind:
                  type: string
                  enum:
                    - bp
                    - tracker
                    - glucometer
                    - scale
                    - ecg
                    - oximeter
                serial:
                  type: string
                  minLength: 1
                  maxLength: 64
              required:
                - kind
                - serial
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  kind:
                    type: string
                    enum:
                      - bp
                      - tracker
                      - glucometer
                      - scale
                      - ecg
                      - oximeter
                  serial:
                    type: string
                  pairedAt:
                    type: string
                    format: date-time
                required:
                  - id
                  - patientId
                  - kind
                  - serial
                  - pairedAt
        default:
          $ref: "#/components/responses/Refusal"
  /devices/{id}:
    delete:
      summary: Unpair a device. Its readings stay
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  kind:
                    type: string
                    enum:
                      - bp
                      - tracker
                      - glucometer
                      - scale
                      - ecg
                      - oximeter
                  serial:
                    type: string
                  pairedAt:
                    type: string
                    format: date-time
                required:
                  - id
                  - patientId
                  - kind
                  - serial
                  - pairedAt
        default:
          $ref: "#/components/responses/Refusal"
  /readings:
    post:
      summary: Save readings, all or nothing. Sending an id again changes nothing
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                patientId:
                  type: string
                  format: uuid
                readings:
                  minItems: 1
                  maxItems: 500
                  type: array
                  items:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      type:
                        type: string
                        enum:
                          - systolic
                          - diastolic
                          - heart_rate
                          - glucose
                          - weight
                          - spo2
                          - steps
                      value:
                        type: number
                      source:
                        type: string
                        enum:
                          - device
                          - manual
                      deviceId:
                        anyOf:
                          - type: string
                            format: uuid
                          - type: "null"
                      takenAt:
                        type: string
                        format: date-time
                    required:
                      - id
                      - type
                      - value
                      - source
                      - takenAt
              required:
                - readings
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Reading"
                  notifiedIds:
                    type: array
                    items:
                      type: string
                      format: uuid
                required:
                  - items
                  - notifiedIds
        default:
          $ref: "#/components/responses/Refusal"
    get:
      summary: Readings of the last `days` days, oldest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: type
          schema:
            type: string
            enum:
              - systolic
              - diastolic
              - heart_rate
              - glucose
              - weight
              - spo2
              - steps
        - in: query
          name: days
          schema:
            default: 30
            type: integer
            minimum: 1
            maximum: 3660
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Reading"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /readings/{id}:
    patch:
      summary: Correct your own typed reading within 24 hours. It is judged again
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                value:
                  type: number
                diastolic:
                  type: number
              required:
                - value
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  measurementId:
                    type: string
                    format: uuid
                  type:
                    type: string
                    enum:
                      - systolic
                      - diastolic
                      - heart_rate
                      - glucose
                      - weight
                      - spo2
                      - steps
                  value:
                    type: number
                  unit:
                    type: string
                  source:
                    type: string
                    enum:
                      - device
                      - manual
                  deviceId:
                    anyOf:
                      - type: string
                        format: uuid
                      - type: "null"
                  ecgStripRef:
                    anyOf:
                      - type: string
                        format: uuid
                      - type: "null"
                  takenAt:
                    type: string
                    format: date-time
                  receivedAt:
                    type: string
                    format: date-time
                  outOfRange:
                    type: boolean
                  finding:
                    anyOf:
                      - type: object
                        properties:
                          direction:
                            type: string
                            enum:
                              - high
                              - low
                          severity:
                            type: string
                            enum:
                              - warning
                              - critical
                          gain:
                            type:
                              - number
                              - "null"
                        required:
                          - direction
                          - severity
                      - type: "null"
                  notifiedIds:
                    type: array
                    items:
                      type: string
                      format: uuid
                required:
                  - id
                  - patientId
                  - measurementId
                  - type
                  - value
                  - unit
                  - source
                  - deviceId
                  - ecgStripRef
                  - takenAt
                  - receivedAt
                  - outOfRange
                  - finding
                  - notifiedIds
        default:
          $ref: "#/components/responses/Refusal"
    delete:
      summary: Delete your own typed reading within 24 hours; both halves of a blood
        pressure go
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Reading"
        default:
          $ref: "#/components/responses/Refusal"
  /readings/history:
    get:
      summary: What a chart of one vital shows, over 7, 30 or 90 calendar days up to
        today
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: vital
          schema:
            type: string
            enum:
              - blood_pressure
              - heart_rate
              - spo2
              - glucose
              - weight
              - steps
          required: true
        - in: query
          name: days
          schema:
            type: number
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  vital:
                    type: string
                    enum:
                      - blood_pressure
                      - heart_rate
                      - spo2
                      - glucose
                      - weight
                      - steps
                  firstDay:
                    type: string
                    format: date
                  lastDay:
                    type: string
                    format: date
                  target:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - systolic
                        - diastolic
                        - heart_rate
                        - glucose
                        - weight
                        - spo2
                        - steps
                    additionalProperties:
                      type: object
                      properties:
                        min:
                          type: number
                        max:
                          type: number
                      required:
                        - min
                        - max
                  points:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        vital:
                          type: string
                          enum:
                            - blood_pressure
                            - heart_rate
                            - spo2
                            - glucose
                            - weight
                            - steps
                        value:
                          type: number
                        diastolic:
                          type:
                            - number
                            - "null"
                        source:
                          type: string
                          enum:
                            - device
                            - manual
                        takenAt:
                          type: string
                          format: date-time
                        finding:
                          anyOf:
                            - type: object
                              properties:
                                direction:
                                  type: string
                                  enum:
                                    - high
                                    - low
                                severity:
                                  type: string
                                  enum:
                                    - warning
                                    - critical
                                gain:
                                  type:
                                    - number
                                    - "null"
                              required:
                                - direction
                                - severity
                            - type: "null"
                        receivedAt:
                          type: string
                          format: date-time
                        flagged:
                          type: array
                          items:
                            type: string
                            enum:
                              - systolic
                              - diastolic
                              - heart_rate
                              - glucose
                              - weight
                              - spo2
                              - steps
                      required:
                        - id
                        - vital
                        - value
                        - diastolic
                        - source
                        - takenAt
                        - finding
                        - receivedAt
                        - flagged
                  thinned:
                    type: boolean
                  count:
                    type: number
                  inRange:
                    type: number
                  average:
                    anyOf:
                      - type: object
                        properties:
                          value:
                            type: number
                          diastolic:
                            type:
                              - number
                              - "null"
                        required:
                          - value
                          - diastolic
                      - type: "null"
                required:
                  - vital
                  - firstDay
                  - lastDay
                  - target
                  - points
                  - thinned
                  - count
                  - inRange
                  - average
        default:
          $ref: "#/components/responses/Refusal"
  /patients/{id}/ranges:
    get:
      summary: The ranges that a cardiologist has set for a patient in place of the
        defaults
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        min:
                          type: number
                        max:
                          type: number
                        patientId:
                          type: string
                          format: uuid
                        type:
                          type: string
                          enum:
                            - systolic
                            - diastolic
                            - heart_rate
                            - glucose
                            - weight
                            - spo2
                            - steps
                        setBy:
                          type: string
                          format: uuid
                        setByName:
                          type: string
                        setAt:
                          type: string
                          format: date-time
                      required:
                        - min
                        - max
                        - patientId
                        - type
                        - setBy
                        - setByName
                        - setAt
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: Set ranges by reading type, or send null to return one to its default
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              propertyNames:
                type: string
                enum:
                  - systolic
                  - diastolic
                  - heart_rate
                  - glucose
                  - weight
                  - spo2
                  - steps
              additionalProperties:
                anyOf:
                  - type: object
                    properties:
                      min:
                        type: number
                      max:
                        type: number
                    required:
                      - min
                      - max
                  - type: "null"
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        min:
                          type: number
                        max:
                          type: number
                        patientId:
                          type: string
                          format: uuid
                        type:
                          type: string
                          enum:
                            - systolic
                            - diastolic
                            - heart_rate
                            - glucose
                            - weight
                            - spo2
                            - steps
                        setBy:
                          type: string
                          format: uuid
                        setByName:
                          type: string
                        setAt:
                          type: string
                          format: date-time
                      required:
                        - min
                        - max
                        - patientId
                        - type
                        - setBy
                        - setByName
                        - setAt
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /ecg-strips/{id}:
    put:
      summary: Store the strip of a device's heart rate, under that reading's id. The
        first one stays
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                sampleRate:
                  type: integer
                  minimum: 100
                  maximum: 1000
                microvolts:
                  minItems: 100
                  maxItems: 30720
                  type: array
                  items:
                    type: integer
              required:
                - sampleRate
                - microvolts
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  takenAt:
                    type: string
                    format: date-time
                  heartRate:
                    type: number
                  seconds:
                    type: number
                required:
                  - id
                  - patientId
                  - takenAt
                  - heartRate
                  - seconds
        default:
          $ref: "#/components/responses/Refusal"
    get:
      summary: The trace of one strip
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  sampleRate:
                    type: integer
                    minimum: 100
                    maximum: 1000
                  microvolts:
                    minItems: 100
                    maxItems: 30720
                    type: array
                    items:
                      type: integer
                required:
                  - sampleRate
                  - microvolts
        default:
          $ref: "#/components/responses/Refusal"
  /ecg-strips:
    get:
      summary: A patient's ECG strips, newest first, without their traces
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        patientId:
                          type: string
                          format: uuid
                        takenAt:
                          type: string
                          format: date-time
                        heartRate:
                          type: number
                        seconds:
                          type: number
                      required:
                        - id
                        - patientId
                        - takenAt
                        - heartRate
                        - seconds
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /alerts:
    get:
      summary: Single alerts, newest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: status
          schema:
            type: string
            enum:
              - open
              - acknowledged
              - resolved
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Alert"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /alerts/groups:
    get:
      summary: Unresolved alerts grouped by patient, vital and direction, most urgent
        first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        key:
                          type: string
                        patientName:
                          type: string
                        severity:
                          type: string
                          enum:
                            - warning
                            - critical
                        count:
                          type: number
                        waitingCount:
                          type: number
                        alertIds:
                          type: array
                          items:
                            type: string
                            format: uuid
                        since:
                          type: string
                          format: date-time
                        latest:
                          $ref: "#/components/schemas/Alert"
                        worst:
                          $ref: "#/components/schemas/Alert"
                      required:
                        - key
                        - patientName
                        - severity
                        - count
                        - waitingCount
                        - alertIds
                        - since
                        - latest
                        - worst
                  nextCursor:
                    type:
                      - string
                      - "null"
                  waitingGroups:
                    type: number
                required:
                  - items
                  - nextCursor
                  - waitingGroups
        default:
          $ref: "#/components/responses/Refusal"
  /alerts/acknowledge:
    post:
      summary: Acknowledge alerts of one patient; answers with those that changed
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                ids:
                  minItems: 1
                  maxItems: 5000
                  type: array
                  items:
                    type: string
                    format: uuid
              required:
                - ids
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Alert"
                required:
                  - items
        default:
          $ref: "#/components/responses/Refusal"
  /alerts/resolve:
    post:
      summary: Resolve alerts of one patient; an SOS alert resolves only by closing
        its incident
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                ids:
                  minItems: 1
                  maxItems: 5000
                  type: array
                  items:
                    type: string
                    format: uuid
              required:
                - ids
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Alert"
                required:
                  - items
        default:
          $ref: "#/components/responses/Refusal"
  /alerts/off-scale:
    post:
      summary: Report a device that is off its scale; makes a critical alert with no
        reading
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                vital:
                  type: string
                  enum:
                    - blood_pressure
                    - heart_rate
                    - spo2
                    - glucose
                    - weight
                    - steps
                direction:
                  type: string
                  enum:
                    - high
                    - low
                takenAt:
                  type: string
                  format: date-time
              required:
                - id
                - vital
                - direction
                - takenAt
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Alert"
        default:
          $ref: "#/components/responses/Refusal"
  /incidents:
    post:
      summary: Send an SOS. The answer is the live incident, which may have another
        id. Sending the id again is safe, and with `raised` ends its countdown
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                symptoms:
                  maxItems: 20
                  type: array
                  items:
                    type: string
                    maxLength: 200
                lat:
                  anyOf:
                    - type: number
                      minimum: -90
                      maximum: 90
                    - type: "null"
                lng:
                  anyOf:
                    - type: number
                      minimum: -180
                      maximum: 180
                    - type: "null"
                locatedAt:
                  type: string
                  format: date-time
                patientId:
                  type: string
                  format: uuid
                id:
                  type: string
                  format: uuid
                trigger:
                  type: string
                  enum:
                    - manual
                    - fall
                    - erratic_hr
                status:
                  type: string
                  enum:
                    - countdown
                    - raised
              required:
                - id
                - trigger
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Refusal"
    get:
      summary: Incidents that you may see, newest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: state
          schema:
            type: string
            enum:
              - live
              - ended
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Incident"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /incidents/{id}:
    get:
      summary: One incident with its timeline
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: The patient cancels, raises or adds details; a care manager responds,
        then closes with an outcome. A late cancel joins the timeline and leaves
        the incident raised
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                symptoms:
                  maxItems: 20
                  type: array
                  items:
                    type: string
                    maxLength: 200
                lat:
                  anyOf:
                    - type: number
                      minimum: -90
                      maximum: 90
                    - type: "null"
                lng:
                  anyOf:
                    - type: number
                      minimum: -180
                      maximum: 180
                    - type: "null"
                locatedAt:
                  type: string
                  format: date-time
                status:
                  type: string
                  enum:
                    - cancelled
                    - raised
                    - responding
                    - closed
                outcome:
                  type: string
                  minLength: 1
                  maxLength: 500
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Refusal"
  /incidents/{id}/seen:
    post:
      summary: Tell the patient that you have seen their SOS
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Refusal"
  /incidents/{id}/steps/{step}:
    put:
      summary: Tick or untick a step of the emergency protocol
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
        - in: path
          name: step
          schema:
            type: string
            enum:
              - reached_patient
              - reached_caregiver
              - called_ambulance
              - told_cardiologist
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                done:
                  type: boolean
              required:
                - done
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Incident"
        default:
          $ref: "#/components/responses/Refusal"
  /incidents/{id}/card:
    get:
      summary: The emergency card of an incident's patient
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  name:
                    type: string
                  phone:
                    type: string
                  dob:
                    type: string
                    format: date
                  address:
                    type: string
                  condition:
                    type: string
                  allergies:
                    type: string
                  latest:
                    type: object
                    propertyNames:
                      type: string
                      enum:
                        - blood_pressure
                        - heart_rate
                        - spo2
                        - glucose
                        - weight
                        - steps
                    additionalProperties:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        vital:
                          type: string
                          enum:
                            - blood_pressure
                            - heart_rate
                            - spo2
                            - glucose
                            - weight
                            - steps
                        value:
                          type: number
                        diastolic:
                          type:
                            - number
                            - "null"
                        source:
                          type: string
                          enum:
                            - device
                            - manual
                        takenAt:
                          type: string
                          format: date-time
                        finding:
                          anyOf:
                            - type: object
                              properties:
                                direction:
                                  type: string
                                  enum:
                                    - high
                                    - low
                                severity:
                                  type: string
                                  enum:
                                    - warning
                                    - critical
                                gain:
                                  type:
                                    - number
                                    - "null"
                              required:
                                - direction
                                - severity
                            - type: "null"
                      required:
                        - id
                        - vital
                        - value
                        - diastolic
                        - source
                        - takenAt
                        - finding
                  caregiver:
                    anyOf:
                      - type: object
                        properties:
                          id:
                            type: string
                            format: uuid
                          name:
                            type: string
                          role:
                            type: string
                            enum:
                              - patient
                              - caregiver
                              - cardiologist
                              - coach
                              - care_manager
                          phone:
                            type: string
                        required:
                          - id
                          - name
                          - role
                          - phone
                      - type: "null"
                  cardiologist:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      name:
                        type: string
                      role:
                        type: string
                        enum:
                          - patient
                          - caregiver
                          - cardiologist
                          - coach
                          - care_manager
                      phone:
                        type: string
                    required:
                      - id
                      - name
                      - role
                      - phone
                  careManager:
                    type: object
                    properties:
                      id:
                        type: string
                        format: uuid
                      name:
                        type: string
                      role:
                        type: string
                        enum:
                          - patient
                          - caregiver
                          - cardiologist
                          - coach
                          - care_manager
                      phone:
                        type: string
                    required:
                      - id
                      - name
                      - role
                      - phone
                  medicines:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        drug:
                          type: object
                          properties:
                            name:
                              type: string
                              minLength: 1
                              maxLength: 160
                            rxcui:
                              default: null
                              anyOf:
                                - type: string
                                  pattern: ^\d{1,10}$
                                - type: "null"
                            knownAs:
                              default: null
                              anyOf:
                                - type: string
                                  minLength: 1
                                  maxLength: 80
                                - type: "null"
                          required:
                            - name
                            - rxcui
                            - knownAs
                        strength:
                          type: string
                        doses:
                          anyOf:
                            - type: object
                              propertyNames:
                                type: string
                                enum:
                                  - morning
                                  - afternoon
                                  - night
                              additionalProperties:
                                type: number
                                enum:
                                  - 0
                                  - 0.5
                                  - 1
                                  - 2
                              required:
                                - morning
                                - afternoon
                                - night
                            - type: "null"
                      required:
                        - id
                        - drug
                        - strength
                        - doses
                required:
                  - id
                  - name
                  - phone
                  - dob
                  - address
                  - condition
                  - allergies
                  - latest
                  - caregiver
                  - cardiologist
                  - careManager
                  - medicines
        default:
          $ref: "#/components/responses/Refusal"
  /prescriptions:
    get:
      summary: A patient's current or ended prescriptions, newest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: state
          schema:
            default: current
            type: string
            enum:
              - current
              - ended
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Prescription"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Prescribe a medicine; each dose becomes a daily task
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                strength:
                  type: string
                  minLength: 1
                  maxLength: 40
                  pattern: "[\\p{L}%]"
                doses:
                  anyOf:
                    - type: object
                      propertyNames:
                        type: string
                        enum:
                          - morning
                          - afternoon
                          - night
                      additionalProperties:
                        type: number
                        enum:
                          - 0
                          - 0.5
                          - 1
                          - 2
                      required:
                        - morning
                        - afternoon
                        - night
                    - type: "null"
                food:
                  default: any_time
                  type: string
                  enum:
                    - after_food
                    - before_food
                    - with_food
                    - any_time
                note:
                  default: ""
                  type: string
                  maxLength: 200
                endsOn:
                  default: null
                  anyOf:
                    - type: string
                      format: date
                    - type: "null"
                id:
                  type: string
                  format: uuid
                patientId:
                  type: string
                  format: uuid
                drug:
                  type: object
                  properties:
                    name:
                      type: string
                      minLength: 1
                      maxLength: 160
                    rxcui:
                      default: null
                      anyOf:
                        - type: string
                          pattern: ^\d{1,10}$
                        - type: "null"
                    knownAs:
                      default: null
                      anyOf:
                        - type: string
                          minLength: 1
                          maxLength: 80
                        - type: "null"
                  required:
                    - name
                startsOn:
                  type: string
                  format: date
              required:
                - strength
                - doses
                - patientId
                - drug
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prescription"
        default:
          $ref: "#/components/responses/Refusal"
  /prescriptions/{id}/directions:
    put:
      summary: Replace a current prescription's directions; a dose that remains keeps
        its ticks
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                strength:
                  type: string
                  minLength: 1
                  maxLength: 40
                  pattern: "[\\p{L}%]"
                doses:
                  anyOf:
                    - type: object
                      propertyNames:
                        type: string
                        enum:
                          - morning
                          - afternoon
                          - night
                      additionalProperties:
                        type: number
                        enum:
                          - 0
                          - 0.5
                          - 1
                          - 2
                      required:
                        - morning
                        - afternoon
                        - night
                    - type: "null"
                food:
                  default: any_time
                  type: string
                  enum:
                    - after_food
                    - before_food
                    - with_food
                    - any_time
                note:
                  default: ""
                  type: string
                  maxLength: 200
                endsOn:
                  default: null
                  anyOf:
                    - type: string
                      format: date
                    - type: "null"
              required:
                - strength
                - doses
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prescription"
        default:
          $ref: "#/components/responses/Refusal"
  /prescriptions/{id}/stop:
    post:
      summary: Stop a prescription now. Its history stays, and its tasks and refills end
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Prescription"
        default:
          $ref: "#/components/responses/Refusal"
  /orders:
    get:
      summary: "One patient's orders or all of yours: newest first, but the longest
        wait in a queue"
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: view
          schema:
            default: all
            type: string
            enum:
              - all
              - current
              - requested
              - under_way
              - finished
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Order"
                  nextCursor:
                    type:
                      - string
                      - "null"
                  requestedCount:
                    type: number
                required:
                  - items
                  - nextCursor
                  - requestedCount
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Order medicines or lab tests
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                refillEveryDays:
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 365
                    - type: "null"
                nextRefillAt:
                  type: string
                  format: date
                id:
                  type: string
                  format: uuid
                patientId:
                  type: string
                  format: uuid
                kind:
                  type: string
                  enum:
                    - medicine
                    - lab_test
                items:
                  minItems: 1
                  maxItems: 30
                  type: array
                  items:
                    type: object
                    properties:
                      name:
                        type: string
                        minLength: 1
                        maxLength: 210
                      rxcui:
                        default: null
                        anyOf:
                          - type: string
                            pattern: ^\d{1,10}$
                          - type: "null"
                      qty:
                        type: integer
                        minimum: 1
                        maximum: 999
                      prescriptionId:
                        default: null
                        anyOf:
                          - type: string
                            format: uuid
                          - type: "null"
                    required:
                      - name
                      - qty
                address:
                  type: string
                  minLength: 1
                  maxLength: 300
              required:
                - id
                - kind
                - items
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
  /orders/{id}:
    get:
      summary: An order with its timeline
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: Move an order to its next status, set its discount, or link a lab
        test's visit
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                status:
                  type: string
                  enum:
                    - requested
                    - confirmed
                    - dispatched
                    - delivered
                discountPct:
                  type: integer
                  minimum: 0
                  maximum: 50
                appointmentId:
                  type: string
                  format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
  /orders/{id}/visit:
    post:
      summary: Book a lab test order's visit, which also confirms the order
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                startAt:
                  type: string
                  format: date-time
                durationMin:
                  type: integer
                  minimum: 5
                  maximum: 120
                note:
                  type: string
                  maxLength: 500
                id:
                  type: string
                  format: uuid
              required:
                - startAt
                - id
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
  /orders/{id}/cancel:
    post:
      summary: Cancel an order with its visit and, if asked, its refill
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                stopRefill:
                  default: false
                  type: boolean
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
  /orders/{id}/refill:
    put:
      summary: Switch an original medicine order's refill on or off, or change its
        timing
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                refillEveryDays:
                  anyOf:
                    - type: integer
                      minimum: 1
                      maximum: 365
                    - type: "null"
                nextRefillAt:
                  type: string
                  format: date
              required:
                - refillEveryDays
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Order"
        default:
          $ref: "#/components/responses/Refusal"
  /plan:
    get:
      summary: A patient's care plan, with the ticks of today and of the 14 days
        before it
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  riskLevel:
                    type: string
                    enum:
                      - low
                      - moderate
                      - high
                  goals:
                    type: array
                    items:
                      type: string
                  updatedAt:
                    anyOf:
                      - type: string
                        format: date-time
                      - type: "null"
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PlanItem"
                  ticks:
                    type: array
                    items:
                      type: object
                      properties:
                        planItemId:
                          type: string
                          format: uuid
                        date:
                          type: string
                          format: date
                        done:
                          type: boolean
                      required:
                        - planItemId
                        - date
                        - done
                  pauses:
                    type: array
                    items:
                      type: object
                      properties:
                        firstDay:
                          type: string
                          format: date
                        lastDay:
                          anyOf:
                            - type: string
                              format: date
                            - type: "null"
                      required:
                        - firstDay
                        - lastDay
                required:
                  - id
                  - patientId
                  - riskLevel
                  - goals
                  - updatedAt
                  - items
                  - ticks
                  - pauses
        default:
          $ref: "#/components/responses/Refusal"
  /plan/goals:
    put:
      summary: Replace a plan's goals
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                goals:
                  maxItems: 6
                  type: array
                  items:
                    type: string
                    maxLength: 120
                patientId:
                  type: string
                  format: uuid
              required:
                - goals
                - patientId
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientId:
                    type: string
                    format: uuid
                  riskLevel:
                    type: string
                    enum:
                      - low
                      - moderate
                      - high
                  goals:
                    type: array
                    items:
                      type: string
                  updatedAt:
                    anyOf:
                      - type: string
                        format: date-time
                      - type: "null"
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/PlanItem"
                  ticks:
                    type: array
                    items:
                      type: object
                      properties:
                        planItemId:
                          type: string
                          format: uuid
                        date:
                          type: string
                          format: date
                        done:
                          type: boolean
                      required:
                        - planItemId
                        - date
                        - done
                  pauses:
                    type: array
                    items:
                      type: object
                      properties:
                        firstDay:
                          type: string
                          format: date
                        lastDay:
                          anyOf:
                            - type: string
                              format: date
                            - type: "null"
                      required:
                        - firstDay
                        - lastDay
                required:
                  - id
                  - patientId
                  - riskLevel
                  - goals
                  - updatedAt
                  - items
                  - ticks
                  - pauses
        default:
          $ref: "#/components/responses/Refusal"
  /plan-items:
    post:
      summary: Add a diet or exercise item, from today
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 120
                note:
                  default: ""
                  type: string
                  maxLength: 200
                frequency:
                  type: string
                  enum:
                    - daily
                    - weekly
                preset:
                  default: null
                  anyOf:
                    - type: string
                      enum:
                        - no_added_salt
                        - half_plate_vegetables
                        - whole_grains
                        - dal
                        - no_fried_snacks
                        - chai_without_sugar
                        - measure_oil
                        - short_walk
                        - walk
                        - slow_breathing
                        - chair_exercises
                        - gentle_yoga
                        - park_walk
                    - type: "null"
                id:
                  type: string
                  format: uuid
                patientId:
                  type: string
                  format: uuid
                kind:
                  type: string
                  enum:
                    - diet
                    - exercise
              required:
                - text
                - frequency
                - patientId
                - kind
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanItem"
        default:
          $ref: "#/components/responses/Refusal"
  /plan-items/{id}:
    put:
      summary: Change a diet or exercise item. A new frequency stops it and answers
        with a new item
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                text:
                  type: string
                  minLength: 1
                  maxLength: 120
                note:
                  default: ""
                  type: string
                  maxLength: 200
                frequency:
                  type: string
                  enum:
                    - daily
                    - weekly
                preset:
                  default: null
                  anyOf:
                    - type: string
                      enum:
                        - no_added_salt
                        - half_plate_vegetables
                        - whole_grains
                        - dal
                        - no_fried_snacks
                        - chai_without_sugar
                        - measure_oil
                        - short_walk
                        - walk
                        - slow_breathing
                        - chair_exercises
                        - gentle_yoga
                        - park_walk
                    - type: "null"
              required:
                - text
                - frequency
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanItem"
        default:
          $ref: "#/components/responses/Refusal"
  /plan-items/{id}/stop:
    post:
      summary: Stop a diet or exercise item now. Its ticks stay
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/PlanItem"
        default:
          $ref: "#/components/responses/Refusal"
  /plan-items/{id}/adherence:
    patch:
      summary: Set whether an item was done on a day, today or earlier
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                date:
                  type: string
                  format: date
                done:
                  type: boolean
              required:
                - date
                - done
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  planItemId:
                    type: string
                    format: uuid
                  date:
                    type: string
                    format: date
                  done:
                    type: boolean
                required:
                  - planItemId
                  - date
                  - done
        default:
          $ref: "#/components/responses/Refusal"
  /escalations:
    get:
      summary: One patient's escalations or all of yours, newest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
        - in: query
          name: status
          schema:
            type: string
            enum:
              - open
              - closed
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        patientId:
                          type: string
                          format: uuid
                        patientName:
                          type: string
                        patientPhone:
                          type: string
                        cause:
                          type: string
                          enum:
                            - missed_plan
                            - missed_medicines
                            - by_hand
                        reason:
                          type: string
                        missed:
                          anyOf:
                            - type: object
                              properties:
                                firstDay:
                                  type: string
                                  format: date
                                lastDay:
                                  type: string
                                  format: date
                                items:
                                  type: array
                                  items:
                                    type: object
                                    properties:
                                      kind:
                                        type: string
                                        enum:
                                          - medication
                                          - diet
                                          - exercise
                                      text:
                                        type: string
                                      preset:
                                        anyOf:
                                          - type: string
                                            enum:
                                              - no_added_salt
                                              - half_plate_vegetables
                                              - whole_grains
                                              - dal
                                              - no_fried_snacks
                                              - chai_without_sugar
                                              - measure_oil
                                              - short_walk
                                              - walk
                                              - slow_breathing
                                              - chair_exercises
                                              - gentle_yoga
                                              - park_walk
                                          - type: "null"
                                    required:
                                      - kind
                                      - text
                                      - preset
                              required:
                                - firstDay
                                - lastDay
                                - items
                            - type: "null"
                        alertId:
                          anyOf:
                            - type: string
                              format: uuid
                            - type: "null"
                        notifiedIds:
                          type: array
                          items:
                            type: string
                            format: uuid
                        status:
                          type: string
                          enum:
                            - open
                            - closed
                        createdAt:
                          type: string
                          format: date-time
                        closedAt:
                          anyOf:
                            - type: string
                              format: date-time
                            - type: "null"
                      required:
                        - id
                        - patientId
                        - patientName
                        - patientPhone
                        - cause
                        - reason
                        - missed
                        - alertId
                        - notifiedIds
                        - status
                        - createdAt
                        - closedAt
                  nextCursor:
                    type:
                      - string
                      - "null"
                  openCount:
                    type: number
                required:
                  - items
                  - nextCursor
                  - openCount
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Open an escalation by hand
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                patientId:
                  type: string
                  format: uuid
                reason:
                  type: string
                  minLength: 1
                  maxLength: 500
                notify:
                  default: false
                  type: boolean
              required:
                - patientId
                - reason
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Escalation"
        default:
          $ref: "#/components/responses/Refusal"
  /escalations/{id}:
    get:
      summary: An escalation with its notes and the people whom it notified
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Escalation"
        default:
          $ref: "#/components/responses/Refusal"
  /escalations/{id}/notes:
    post:
      summary: Add a note to an escalation
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                text:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - text
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Escalation"
        default:
          $ref: "#/components/responses/Refusal"
  /escalations/{id}/close:
    post:
      summary: Close an escalation with a note, which resolves its alert too
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                text:
                  type: string
                  minLength: 1
                  maxLength: 1000
              required:
                - text
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Escalation"
        default:
          $ref: "#/components/responses/Refusal"
  /modules:
    get:
      summary: Every training module in the caller's language, with the caller's
        progress
      parameters: []
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          minLength: 1
                        body:
                          type: string
                          minLength: 1
                        goals:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        dos:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        donts:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        callAmbulance:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        callCareTeam:
                          type: array
                          items:
                            type: string
                            minLength: 1
                        recap:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        id:
                          type: string
                          format: uuid
                        group:
                          type: string
                          enum:
                            - emergency
                            - everyday
                            - recovery
                        icon:
                          type: string
                          enum:
                            - heart
                            - pulse
                            - person
                            - gauge
                            - drop
                            - pill
                            - pot
                            - footprints
                            - care
                            - book
                        minutes:
                          type: integer
                          exclusiveMinimum: 0
                          maximum: 9007199254740991
                        offersCprPractice:
                          type: boolean
                        alerts:
                          type: array
                          items:
                            type: object
                            properties:
                              about:
                                type: string
                                enum:
                                  - blood_pressure
                                  - heart_rate
                                  - spo2
                                  - glucose
                                  - weight
                                  - steps
                                  - off_range
                                  - missed_adherence
                                  - sos
                              direction:
                                type: string
                                enum:
                                  - high
                                  - low
                              step:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                            required:
                              - about
                              - step
                        sources:
                          minItems: 1
                          type: array
                          items:
                            type: object
                            properties:
                              title:
                                type: string
                                minLength: 1
                              url:
                                type: string
                                format: uri
                            required:
                              - title
                              - url
                        videoUrl:
                          type: string
                        posterUrl:
                          type: string
                        steps:
                          type: array
                          items:
                            type: object
                            properties:
                              title:
                                type: string
                                minLength: 1
                              points:
                                minItems: 1
                                type: array
                                items:
                                  type: string
                                  minLength: 1
                              id:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                              pictureUrl:
                                type: string
                            required:
                              - title
                              - points
                              - id
                              - pictureUrl
                        questions:
                          type: array
                          items:
                            type: object
                            properties:
                              id:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                              situation:
                                type: string
                              options:
                                type: array
                                items:
                                  type: object
                                  properties:
                                    text:
                                      type: string
                                      minLength: 1
                                    why:
                                      type: string
                                      minLength: 1
                                    id:
                                      type: string
                                      maxLength: 40
                                      pattern: ^[a-z][a-z0-9-]*$
                                  required:
                                    - text
                                    - why
                                    - id
                              right:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                            required:
                              - id
                              - situation
                              - options
                              - right
                        progress:
                          type: object
                          properties:
                            place:
                              type: object
                              properties:
                                value:
                                  type: string
                                  maxLength: 40
                                  pattern: ^[a-z][a-z0-9-]*$
                                at:
                                  type: string
                                  format: date-time
                              required:
                                - value
                                - at
                            videoSeconds:
                              type: object
                              properties:
                                value:
                                  type: number
                                  minimum: 0
                                  maximum: 3600
                                at:
                                  type: string
                                  format: date-time
                              required:
                                - value
                                - at
                            answers:
                              type: object
                              propertyNames:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                              additionalProperties:
                                type: object
                                properties:
                                  value:
                                    type: string
                                    maxLength: 40
                                    pattern: ^[a-z][a-z0-9-]*$
                                  at:
                                    type: string
                                    format: date-time
                                required:
                                  - value
                                  - at
                        completedAt:
                          anyOf:
                            - type: string
                              format: date-time
                            - type: "null"
                      required:
                        - title
                        - body
                        - goals
                        - dos
                        - donts
                        - callAmbulance
                        - callCareTeam
                        - recap
                        - id
                        - group
                        - icon
                        - minutes
                        - alerts
                        - sources
                        - videoUrl
                        - posterUrl
                        - steps
                        - questions
                        - progress
                        - completedAt
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /modules/{id}/progress:
    patch:
      summary: Report your place in a module, or answers; of each part, the newest is
        kept
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                place:
                  type: object
                  properties:
                    value:
                      type: string
                      maxLength: 40
                      pattern: ^[a-z][a-z0-9-]*$
                    at:
                      type: string
                      format: date-time
                  required:
                    - value
                    - at
                videoSeconds:
                  type: object
                  properties:
                    value:
                      type: number
                      minimum: 0
                      maximum: 3600
                    at:
                      type: string
                      format: date-time
                  required:
                    - value
                    - at
                answers:
                  type: object
                  propertyNames:
                    type: string
                    maxLength: 40
                    pattern: ^[a-z][a-z0-9-]*$
                  additionalProperties:
                    type: object
                    properties:
                      value:
                        type: string
                        maxLength: 40
                        pattern: ^[a-z][a-z0-9-]*$
                      at:
                        type: string
                        format: date-time
                    required:
                      - value
                      - at
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  title:
                    type: string
                    minLength: 1
                  body:
                    type: string
                    minLength: 1
                  goals:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  dos:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  donts:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  callAmbulance:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  callCareTeam:
                    type: array
                    items:
                      type: string
                      minLength: 1
                  recap:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  id:
                    type: string
                    format: uuid
                  group:
                    type: string
                    enum:
                      - emergency
                      - everyday
                      - recovery
                  icon:
                    type: string
                    enum:
                      - heart
                      - pulse
                      - person
                      - gauge
                      - drop
                      - pill
                      - pot
                      - footprints
                      - care
                      - book
                  minutes:
                    type: integer
                    exclusiveMinimum: 0
                    maximum: 9007199254740991
                  offersCprPractice:
                    type: boolean
                  alerts:
                    type: array
                    items:
                      type: object
                      properties:
                        about:
                          type: string
                          enum:
                            - blood_pressure
                            - heart_rate
                            - spo2
                            - glucose
                            - weight
                            - steps
                            - off_range
                            - missed_adherence
                            - sos
                        direction:
                          type: string
                          enum:
                            - high
                            - low
                        step:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                      required:
                        - about
                        - step
                  sources:
                    minItems: 1
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          minLength: 1
                        url:
                          type: string
                          format: uri
                      required:
                        - title
                        - url
                  videoUrl:
                    type: string
                  posterUrl:
                    type: string
                  steps:
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          minLength: 1
                        points:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        id:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        pictureUrl:
                          type: string
                      required:
                        - title
                        - points
                        - id
                        - pictureUrl
                  questions:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        situation:
                          type: string
                        options:
                          type: array
                          items:
                            type: object
                            properties:
                              text:
                                type: string
                                minLength: 1
                              why:
                                type: string
                                minLength: 1
                              id:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                            required:
                              - text
                              - why
                              - id
                        right:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                      required:
                        - id
                        - situation
                        - options
                        - right
                  progress:
                    type: object
                    properties:
                      place:
                        type: object
                        properties:
                          value:
                            type: string
                            maxLength: 40
                            pattern: ^[a-z][a-z0-9-]*$
                          at:
                            type: string
                            format: date-time
                        required:
                          - value
                          - at
                      videoSeconds:
                        type: object
                        properties:
                          value:
                            type: number
                            minimum: 0
                            maximum: 3600
                          at:
                            type: string
                            format: date-time
                        required:
                          - value
                          - at
                      answers:
                        type: object
                        propertyNames:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        additionalProperties:
                          type: object
                          properties:
                            value:
                              type: string
                              maxLength: 40
                              pattern: ^[a-z][a-z0-9-]*$
                            at:
                              type: string
                              format: date-time
                          required:
                            - value
                            - at
                  completedAt:
                    anyOf:
                      - type: string
                        format: date-time
                      - type: "null"
                required:
                  - title
                  - body
                  - goals
                  - dos
                  - donts
                  - callAmbulance
                  - callCareTeam
                  - recap
                  - id
                  - group
                  - icon
                  - minutes
                  - alerts
                  - sources
                  - videoUrl
                  - posterUrl
                  - steps
                  - questions
                  - progress
                  - completedAt
        default:
          $ref: "#/components/responses/Refusal"
  /modules/{id}/complete:
    post:
      summary: Mark a module complete, now or at a time while offline; a repeat
        changes nothing
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                completedAt:
                  type: string
                  format: date-time
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  title:
                    type: string
                    minLength: 1
                  body:
                    type: string
                    minLength: 1
                  goals:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  dos:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  donts:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  callAmbulance:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  callCareTeam:
                    type: array
                    items:
                      type: string
                      minLength: 1
                  recap:
                    minItems: 1
                    type: array
                    items:
                      type: string
                      minLength: 1
                  id:
                    type: string
                    format: uuid
                  group:
                    type: string
                    enum:
                      - emergency
                      - everyday
                      - recovery
                  icon:
                    type: string
                    enum:
                      - heart
                      - pulse
                      - person
                      - gauge
                      - drop
                      - pill
                      - pot
                      - footprints
                      - care
                      - book
                  minutes:
                    type: integer
                    exclusiveMinimum: 0
                    maximum: 9007199254740991
                  offersCprPractice:
                    type: boolean
                  alerts:
                    type: array
                    items:
                      type: object
                      properties:
                        about:
                          type: string
                          enum:
                            - blood_pressure
                            - heart_rate
                            - spo2
                            - glucose
                            - weight
                            - steps
                            - off_range
                            - missed_adherence
                            - sos
                        direction:
                          type: string
                          enum:
                            - high
                            - low
                        step:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                      required:
                        - about
                        - step
                  sources:
                    minItems: 1
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          minLength: 1
                        url:
                          type: string
                          format: uri
                      required:
                        - title
                        - url
                  videoUrl:
                    type: string
                  posterUrl:
                    type: string
                  steps:
                    type: array
                    items:
                      type: object
                      properties:
                        title:
                          type: string
                          minLength: 1
                        points:
                          minItems: 1
                          type: array
                          items:
                            type: string
                            minLength: 1
                        id:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        pictureUrl:
                          type: string
                      required:
                        - title
                        - points
                        - id
                        - pictureUrl
                  questions:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        situation:
                          type: string
                        options:
                          type: array
                          items:
                            type: object
                            properties:
                              text:
                                type: string
                                minLength: 1
                              why:
                                type: string
                                minLength: 1
                              id:
                                type: string
                                maxLength: 40
                                pattern: ^[a-z][a-z0-9-]*$
                            required:
                              - text
                              - why
                              - id
                        right:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                      required:
                        - id
                        - situation
                        - options
                        - right
                  progress:
                    type: object
                    properties:
                      place:
                        type: object
                        properties:
                          value:
                            type: string
                            maxLength: 40
                            pattern: ^[a-z][a-z0-9-]*$
                          at:
                            type: string
                            format: date-time
                        required:
                          - value
                          - at
                      videoSeconds:
                        type: object
                        properties:
                          value:
                            type: number
                            minimum: 0
                            maximum: 3600
                          at:
                            type: string
                            format: date-time
                        required:
                          - value
                          - at
                      answers:
                        type: object
                        propertyNames:
                          type: string
                          maxLength: 40
                          pattern: ^[a-z][a-z0-9-]*$
                        additionalProperties:
                          type: object
                          properties:
                            value:
                              type: string
                              maxLength: 40
                              pattern: ^[a-z][a-z0-9-]*$
                            at:
                              type: string
                              format: date-time
                          required:
                            - value
                            - at
                  completedAt:
                    anyOf:
                      - type: string
                        format: date-time
                      - type: "null"
                required:
                  - title
                  - body
                  - goals
                  - dos
                  - donts
                  - callAmbulance
                  - callCareTeam
                  - recap
                  - id
                  - group
                  - icon
                  - minutes
                  - alerts
                  - sources
                  - videoUrl
                  - posterUrl
                  - steps
                  - questions
                  - progress
                  - completedAt
        default:
          $ref: "#/components/responses/Refusal"
  /patients/{id}/training:
    get:
      summary: How far a patient's caregiver is with each module; empty with no
        caregiver
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        title:
                          type: string
                          minLength: 1
                        icon:
                          type: string
                          enum:
                            - heart
                            - pulse
                            - person
                            - gauge
                            - drop
                            - pill
                            - pot
                            - footprints
                            - care
                            - book
                        completedAt:
                          anyOf:
                            - type: string
                              format: date-time
                            - type: "null"
                        status:
                          type: string
                          enum:
                            - not_started
                            - under_way
                            - complete
                        share:
                          type: number
                        answered:
                          type: number
                        answeredRight:
                          type: number
                      required:
                        - id
                        - title
                        - icon
                        - completedAt
                        - status
                        - share
                        - answered
                        - answeredRight
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /appointments:
    get:
      summary: One patient's appointments or all of yours, earliest first; past ones
        latest first
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
        - in: query
          name: hostId
          schema:
            type: string
            format: uuid
        - in: query
          name: day
          schema:
            type: string
            format: date
        - in: query
          name: only
          schema:
            type: string
            enum:
              - upcoming
              - past
              - to_follow_up
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Appointment"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
    post:
      summary: Book an appointment with the patient's own cardiologist or coach, or a
        lab test
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                startAt:
                  type: string
                  format: date-time
                durationMin:
                  type: integer
                  minimum: 5
                  maximum: 120
                note:
                  type: string
                  maxLength: 500
                id:
                  type: string
                  format: uuid
                patientId:
                  type: string
                  format: uuid
                kind:
                  type: string
                  enum:
                    - teleconsult
                    - coaching
                    - lab_test
                    - clinic
                replacesId:
                  type: string
                  format: uuid
              required:
                - startAt
                - patientId
                - kind
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
  /appointments/{id}:
    get:
      summary: One appointment
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
    patch:
      summary: Move an appointment, or change its length or note
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                startAt:
                  type: string
                  format: date-time
                durationMin:
                  type: integer
                  minimum: 5
                  maximum: 120
                note:
                  type: string
                  maxLength: 500
              required:
                - startAt
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
  /schedule/counts:
    get:
      summary: How many appointments each day of a week holds, and how many wait for a
        follow-up
      parameters:
        - in: query
          name: weekOf
          schema:
            type: string
            format: date
          required: true
        - in: query
          name: hostId
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  byDay:
                    type: object
                    propertyNames:
                      type: string
                      format: date
                    additionalProperties:
                      type: number
                  toFollowUp:
                    type: number
                required:
                  - byDay
                  - toFollowUp
        default:
          $ref: "#/components/responses/Refusal"
  /schedule/free-slots:
    get:
      summary: The slots of a week in which both the patient and the host are free
      parameters:
        - in: query
          name: patientId
          schema:
            type: string
            format: uuid
          required: true
        - in: query
          name: kind
          schema:
            type: string
            enum:
              - teleconsult
              - coaching
              - lab_test
              - clinic
          required: true
        - in: query
          name: durationMin
          schema:
            type: number
          required: true
        - in: query
          name: weekOf
          schema:
            type: string
            format: date
          required: true
        - in: query
          name: exceptId
          schema:
            type: string
            format: uuid
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  byDay:
                    type: object
                    propertyNames:
                      type: string
                      format: date
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        properties:
                          startAt:
                            type: string
                            format: date-time
                          isUsualHour:
                            type: boolean
                        required:
                          - startAt
                          - isUsualHour
                required:
                  - byDay
        default:
          $ref: "#/components/responses/Refusal"
  /appointments/{id}/cancel:
    post:
      summary: Cancel an appointment. For a routine consult, that skips its period
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
  /appointments/{id}/outcome:
    put:
      summary: Mark a lab test or a clinic visit as done or missed
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                status:
                  type: string
                  enum:
                    - done
                    - missed
              required:
                - status
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
  /appointments/{id}/follow-up:
    post:
      summary: Take a call off the care manager's list of those to follow up
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Appointment"
        default:
          $ref: "#/components/responses/Refusal"
  /rooms/{id}/tickets:
    post:
      summary: A ticket to the room of an appointment's `roomName`, good once and for
        two minutes
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  ticket:
                    type: string
                required:
                  - ticket
        default:
          $ref: "#/components/responses/Refusal"
  /rooms/admissions:
    post:
      summary: Trade a ticket for all that is needed to enter its room
      security: []
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                ticket:
                  type: string
                  maxLength: 100
              required:
                - ticket
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  pass:
                    type: string
                  isHost:
                    type: boolean
                  other:
                    type: object
                    properties:
                      name:
                        type: string
                      role:
                        type: string
                        enum:
                          - patient
                          - caregiver
                          - cardiologist
                          - coach
                          - care_manager
                      phone:
                        type: string
                    required:
                      - name
                      - role
                      - phone
                  iceServers:
                    type: array
                    items:
                      type: object
                      properties:
                        urls:
                          type: array
                          items:
                            type: string
                        username:
                          type: string
                        credential:
                          type: string
                      required:
                        - urls
                required:
                  - pass
                  - isHost
                  - other
                  - iceServers
        default:
          $ref: "#/components/responses/Refusal"
  /messages:
    post:
      summary: Send a message, as the socket event `chat:send` does
      parameters: []
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                id:
                  type: string
                  format: uuid
                threadId:
                  type: string
                  format: uuid
                text:
                  type: string
                  minLength: 1
                  maxLength: 2000
              required:
                - threadId
                - text
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Message"
        default:
          $ref: "#/components/responses/Refusal"
  /threads:
    get:
      summary: The threads of your patients that hold a message, the latest first
      parameters:
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      properties:
                        id:
                          type: string
                          format: uuid
                        patientName:
                          type: string
                        lastMessage:
                          anyOf:
                            - $ref: "#/components/schemas/Message"
                            - type: "null"
                        readUpTo:
                          type: number
                        unread:
                          type: number
                      required:
                        - id
                        - patientName
                        - lastMessage
                        - readUpTo
                        - unread
                  nextCursor:
                    type:
                      - string
                      - "null"
                  unreadThreads:
                    type: number
                required:
                  - items
                  - nextCursor
                  - unreadThreads
        default:
          $ref: "#/components/responses/Refusal"
  /threads/{id}:
    get:
      summary: A patient's thread, with its last message and your unread count
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientName:
                    type: string
                  lastMessage:
                    anyOf:
                      - $ref: "#/components/schemas/Message"
                      - type: "null"
                  readUpTo:
                    type: number
                  unread:
                    type: number
                required:
                  - id
                  - patientName
                  - lastMessage
                  - readUpTo
                  - unread
        default:
          $ref: "#/components/responses/Refusal"
  /threads/{id}/messages:
    get:
      summary: A thread's messages, newest first
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      $ref: "#/components/schemas/Message"
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
  /threads/{id}/read:
    put:
      summary: Record how far you have read. The mark never moves back
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                position:
                  type: integer
                  minimum: 0
                  maximum: 9007199254740991
              required:
                - position
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  id:
                    type: string
                    format: uuid
                  patientName:
                    type: string
                  lastMessage:
                    anyOf:
                      - $ref: "#/components/schemas/Message"
                      - type: "null"
                  readUpTo:
                    type: number
                  unread:
                    type: number
                required:
                  - id
                  - patientName
                  - lastMessage
                  - readUpTo
                  - unread
        default:
          $ref: "#/components/responses/Refusal"
  /patients/{id}/audit:
    get:
      summary: A patient's audit trail, newest first
      parameters:
        - in: path
          name: id
          schema:
            type: string
            format: uuid
          required: true
        - in: query
          name: cursor
          schema:
            type: string
            maxLength: 200
      responses:
        "200":
          description: Success
          content:
            application/json:
              schema:
                type: object
                properties:
                  items:
                    type: array
                    items:
                      oneOf:
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: patient_enrolled
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    riskLevel:
                                      type: string
                                      enum:
                                        - low
                                        - moderate
                                        - high
                                    caregiverId:
                                      anyOf:
                                        - type: string
                                          format: uuid
                                        - type: "null"
                                    cardiologistId:
                                      type: string
                                      format: uuid
                                    coachId:
                                      type: string
                                      format: uuid
                                    careManagerId:
                                      type: string
                                      format: uuid
                                  required:
                                    - riskLevel
                                    - caregiverId
                                    - cardiologistId
                                    - coachId
                                    - careManagerId
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: patient_changed
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    name:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                        to:
                                          type: string
                                      required:
                                        - from
                                        - to
                                    phone:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                        to:
                                          type: string
                                      required:
                                        - from
                                        - to
                                    dob:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          format: date
                                        to:
                                          type: string
                                          format: date
                                      required:
                                        - from
                                        - to
                                    address:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                        to:
                                          type: string
                                      required:
                                        - from
                                        - to
                                    condition:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                        to:
                                          type: string
                                      required:
                                        - from
                                        - to
                                    allergies:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                        to:
                                          type: string
                                      required:
                                        - from
                                        - to
                                    riskLevel:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          enum:
                                            - low
                                            - moderate
                                            - high
                                        to:
                                          type: string
                                          enum:
                                            - low
                                            - moderate
                                            - high
                                      required:
                                        - from
                                        - to
                                    status:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          enum:
                                            - active
                                            - paused
                                            - discharged
                                        to:
                                          type: string
                                          enum:
                                            - active
                                            - paused
                                            - discharged
                                      required:
                                        - from
                                        - to
                                    caregiverId:
                                      type: object
                                      properties:
                                        from:
                                          anyOf:
                                            - type: string
                                              format: uuid
                                            - type: "null"
                                        to:
                                          anyOf:
                                            - type: string
                                              format: uuid
                                            - type: "null"
                                      required:
                                        - from
                                        - to
                                    cardiologistId:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          format: uuid
                                        to:
                                          type: string
                                          format: uuid
                                      required:
                                        - from
                                        - to
                                    coachId:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          format: uuid
                                        to:
                                          type: string
                                          format: uuid
                                      required:
                                        - from
                                        - to
                                    careManagerId:
                                      type: object
                                      properties:
                                        from:
                                          type: string
                                          format: uuid
                                        to:
                                          type: string
                                          format: uuid
                                      required:
                                        - from
                                        - to
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: ranges_changed
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    changes:
                                      type: array
                                      items:
                                        type: object
                                        properties:
                                          from:
                                            anyOf:
                                              - type: object
                                                properties:
                                                  min:
                                                    type: number
                                                  max:
                                                    type: number
                                                required:
                                                  - min
                                                  - max
                                              - type: "null"
                                          to:
                                            anyOf:
                                              - type: object
                                                properties:
                                                  min:
                                                    type: number
                                                  max:
                                                    type: number
                                                required:
                                                  - min
                                                  - max
                                              - type: "null"
                                          type:
                                            type: string
                                            enum:
                                              - systolic
                                              - diastolic
                                              - heart_rate
                                              - glucose
                                              - weight
                                              - spo2
                                              - steps
                                        required:
                                          - from
                                          - to
                                          - type
                                  required:
                                    - changes
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: reading_edited
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    from:
                                      type: array
                                      items:
                                        type: object
                                        properties:
                                          type:
                                            type: string
                                            enum:
                                              - systolic
                                              - diastolic
                                              - heart_rate
                                              - glucose
                                              - weight
                                              - spo2
                                              - steps
                                          value:
                                            type: number
                                        required:
                                          - type
                                          - value
                                    to:
                                      type: array
                                      items:
                                        type: object
                                        properties:
                                          type:
                                            type: string
                                            enum:
                                              - systolic
                                              - diastolic
                                              - heart_rate
                                              - glucose
                                              - weight
                                              - spo2
                                              - steps
                                          value:
                                            type: number
                                        required:
                                          - type
                                          - value
                                    takenAt:
                                      type: string
                                      format: date-time
                                  required:
                                    - from
                                    - to
                                    - takenAt
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: reading_deleted
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    halves:
                                      type: array
                                      items:
                                        type: object
                                        properties:
                                          type:
                                            type: string
                                            enum:
                                              - systolic
                                              - diastolic
                                              - heart_rate
                                              - glucose
                                              - weight
                                              - spo2
                                              - steps
                                          value:
                                            type: number
                                        required:
                                          - type
                                          - value
                                    takenAt:
                                      type: string
                                      format: date-time
                                  required:
                                    - halves
                                    - takenAt
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - alerts_acknowledged
                                - alerts_resolved
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    alertIds:
                                      type: array
                                      items:
                                        type: string
                                        format: uuid
                                  required:
                                    - alertIds
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: goals_changed
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    from:
                                      type: array
                                      items:
                                        type: string
                                    to:
                                      type: array
                                      items:
                                        type: string
                                  required:
                                    - from
                                    - to
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - prescription_added
                                - prescription_changed
                                - prescription_stopped
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    from:
                                      $ref: "#/components/schemas/Prescription"
                                    to:
                                      $ref: "#/components/schemas/Prescription"
                                  required:
                                    - to
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - plan_item_added
                                - plan_item_changed
                                - plan_item_stopped
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    from:
                                      type: object
                                      properties:
                                        text:
                                          type: string
                                        note:
                                          type: string
                                        preset:
                                          anyOf:
                                            - type: string
                                              enum:
                                                - no_added_salt
                                                - half_plate_vegetables
                                                - whole_grains
                                                - dal
                                                - no_fried_snacks
                                                - chai_without_sugar
                                                - measure_oil
                                                - short_walk
                                                - walk
                                                - slow_breathing
                                                - chair_exercises
                                                - gentle_yoga
                                                - park_walk
                                            - type: "null"
                                        frequency:
                                          type: string
                                          enum:
                                            - daily
                                            - weekly
                                      required:
                                        - text
                                        - note
                                        - preset
                                        - frequency
                                    to:
                                      type: object
                                      properties:
                                        text:
                                          type: string
                                        note:
                                          type: string
                                        preset:
                                          anyOf:
                                            - type: string
                                              enum:
                                                - no_added_salt
                                                - half_plate_vegetables
                                                - whole_grains
                                                - dal
                                                - no_fried_snacks
                                                - chai_without_sugar
                                                - measure_oil
                                                - short_walk
                                                - walk
                                                - slow_breathing
                                                - chair_exercises
                                                - gentle_yoga
                                                - park_walk
                                            - type: "null"
                                        frequency:
                                          type: string
                                          enum:
                                            - daily
                                            - weekly
                                      required:
                                        - text
                                        - note
                                        - preset
                                        - frequency
                                  required:
                                    - to
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: escalation_opened
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    reason:
                                      type: string
                                  required:
                                    - reason
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: escalation_closed
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    note:
                                      type: string
                                  required:
                                    - note
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - appointment_booked
                                - appointment_moved
                                - appointment_cancelled
                                - appointment_marked
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - teleconsult
                                        - coaching
                                        - lab_test
                                        - clinic
                                    startAt:
                                      type: string
                                      format: date-time
                                    status:
                                      type: string
                                      enum:
                                        - scheduled
                                        - live
                                        - done
                                        - missed
                                        - cancelled
                                  required:
                                    - kind
                                    - startAt
                                    - status
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - order_placed
                                - order_changed
                                - order_cancelled
                                - refill_set
                                - refill_stopped
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    kind:
                                      type: string
                                      enum:
                                        - medicine
                                        - lab_test
                                    status:
                                      type: string
                                      enum:
                                        - requested
                                        - confirmed
                                        - dispatched
                                        - delivered
                                        - cancelled
                                    discountPct:
                                      type: integer
                                      minimum: 0
                                      maximum: 50
                                    refillEveryDays:
                                      type:
                                        - number
                                        - "null"
                                    name:
                                      type: string
                                  required:
                                    - kind
                                    - status
                                    - discountPct
                                    - refillEveryDays
                                    - name
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              enum:
                                - incident_taken
                                - emergency_access
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    incidentId:
                                      type: string
                                      format: uuid
                                  required:
                                    - incidentId
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: incident_closed
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    outcome:
                                      type: string
                                  required:
                                    - outcome
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                        - type: object
                          properties:
                            id:
                              type: string
                              format: uuid
                            at:
                              type: string
                              format: date-time
                            actor:
                              anyOf:
                                - $ref: "#/components/schemas/Person"
                                - type: "null"
                            action:
                              type: string
                              const: protocol_step_undone
                            detail:
                              default: null
                              anyOf:
                                - type: object
                                  properties:
                                    step:
                                      type: string
                                      enum:
                                        - reached_patient
                                        - reached_caregiver
                                        - called_ambulance
                                        - told_cardiologist
                                  required:
                                    - step
                                - type: "null"
                            people:
                              type: array
                              items:
                                $ref: "#/components/schemas/Person"
                            alerts:
                              type: array
                              items:
                                $ref: "#/components/schemas/Alert"
                          required:
                            - id
                            - at
                            - actor
                            - action
                            - detail
                            - people
                            - alerts
                      type: object
                  nextCursor:
                    type:
                      - string
                      - "null"
                required:
                  - items
                  - nextCursor
        default:
          $ref: "#/components/responses/Refusal"
components:
  schemas:
    Person:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          type: string
          enum:
            - patient
            - caregiver
            - cardiologist
            - coach
            - care_manager
      required:
        - id
        - name
        - role
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - off_range
            - missed_adherence
            - sos
        severity:
          type: string
          enum:
            - warning
            - critical
        status:
          type: string
          enum:
            - open
            - acknowledged
            - resolved
        createdAt:
          type: string
          format: date-time
        readingId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        incidentId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        vital:
          anyOf:
            - type: string
              enum:
                - blood_pressure
                - heart_rate
                - spo2
                - glucose
                - weight
                - steps
            - type: "null"
        direction:
          anyOf:
            - type: string
              enum:
                - high
                - low
            - type: "null"
        value:
          type:
            - number
            - "null"
        diastolic:
          type:
            - number
            - "null"
        gain:
          type:
            - number
            - "null"
        target:
          type: object
          propertyNames:
            type: string
            enum:
              - systolic
              - diastolic
              - heart_rate
              - glucose
              - weight
              - spo2
              - steps
          additionalProperties:
            type: object
            properties:
              min:
                type: number
              max:
                type: number
            required:
              - min
              - max
        takenAt:
          type: string
          format: date-time
        notifiedIds:
          type: array
          items:
            type: string
            format: uuid
        ackBy:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        ackByName:
          type:
            - string
            - "null"
        ackAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        resolvedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        resolution:
          anyOf:
            - type: string
              enum:
                - by_staff
                - reading_edited
                - reading_deleted
                - late_steps
                - incident_closed
                - late_ticks
            - type: "null"
      required:
        - id
        - patientId
        - kind
        - severity
        - status
        - createdAt
        - readingId
        - incidentId
        - vital
        - direction
        - value
        - diastolic
        - gain
        - target
        - takenAt
        - notifiedIds
        - ackBy
        - ackByName
        - ackAt
        - resolvedAt
        - resolution
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patient:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            role:
              type: string
              enum:
                - patient
                - caregiver
                - cardiologist
                - coach
                - care_manager
            phone:
              type: string
          required:
            - id
            - name
            - role
            - phone
        kind:
          type: string
          enum:
            - teleconsult
            - coaching
            - lab_test
            - clinic
        hostId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        host:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                role:
                  type: string
                  enum:
                    - patient
                    - caregiver
                    - cardiologist
                    - coach
                    - care_manager
                phone:
                  type: string
              required:
                - id
                - name
                - role
                - phone
            - type: "null"
        startAt:
          type: string
          format: date-time
        endAt:
          type: string
          format: date-time
        durationMin:
          type: number
        status:
          type: string
          enum:
            - scheduled
            - live
            - done
            - missed
            - cancelled
        origin:
          type: string
          enum:
            - routine
            - alert
            - by_hand
        autoScheduled:
          type: boolean
        roomName:
          type:
            - string
            - "null"
        note:
          type: string
        patientJoinedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        hostJoinedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        needsFollowUp:
          type: boolean
      required:
        - id
        - patientId
        - patient
        - kind
        - hostId
        - host
        - startAt
        - endAt
        - durationMin
        - status
        - origin
        - autoScheduled
        - roomName
        - note
        - patientJoinedAt
        - hostJoinedAt
        - needsFollowUp
    Escalation:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientPhone:
          type: string
        cause:
          type: string
          enum:
            - missed_plan
            - missed_medicines
            - by_hand
        reason:
          type: string
        missed:
          anyOf:
            - type: object
              properties:
                firstDay:
                  type: string
                  format: date
                lastDay:
                  type: string
                  format: date
                items:
                  type: array
                  items:
                    type: object
                    properties:
                      kind:
                        type: string
                        enum:
                          - medication
                          - diet
                          - exercise
                      text:
                        type: string
                      preset:
                        anyOf:
                          - type: string
                            enum:
                              - no_added_salt
                              - half_plate_vegetables
                              - whole_grains
                              - dal
                              - no_fried_snacks
                              - chai_without_sugar
                              - measure_oil
                              - short_walk
                              - walk
                              - slow_breathing
                              - chair_exercises
                              - gentle_yoga
                              - park_walk
                          - type: "null"
                    required:
                      - kind
                      - text
                      - preset
              required:
                - firstDay
                - lastDay
                - items
            - type: "null"
        alertId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        notifiedIds:
          type: array
          items:
            type: string
            format: uuid
        status:
          type: string
          enum:
            - open
            - closed
        createdAt:
          type: string
          format: date-time
        closedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        notified:
          type: array
          items:
            $ref: "#/components/schemas/Person"
        notes:
          type: array
          items:
            type: object
            properties:
              id:
                type: string
                format: uuid
              text:
                type: string
              at:
                type: string
                format: date-time
              by:
                anyOf:
                  - $ref: "#/components/schemas/Person"
                  - type: "null"
            required:
              - id
              - text
              - at
              - by
      required:
        - id
        - patientId
        - patientName
        - patientPhone
        - cause
        - reason
        - missed
        - alertId
        - notifiedIds
        - status
        - createdAt
        - closedAt
        - notified
        - notes
    Incident:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        trigger:
          type: string
          enum:
            - manual
            - fall
            - erratic_hr
        status:
          type: string
          enum:
            - countdown
            - raised
            - responding
            - closed
            - cancelled
        symptoms:
          type: array
          items:
            type: string
        lat:
          type:
            - number
            - "null"
        lng:
          type:
            - number
            - "null"
        locatedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        createdAt:
          type: string
          format: date-time
        deadline:
          type: string
          format: date-time
        raisedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        endedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        responder:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                role:
                  type: string
                  enum:
                    - patient
                    - caregiver
                    - cardiologist
                    - coach
                    - care_manager
                phone:
                  type: string
              required:
                - id
                - name
                - role
                - phone
            - type: "null"
        awaitsResponse:
          type: boolean
        lastPagedAt:
          anyOf:
            - type: string
              format: date-time
            - type: "null"
        outcome:
          type:
            - string
            - "null"
        timeline:
          type: array
          items:
            type: object
            properties:
              kind:
                type: string
                enum:
                  - opened
                  - raised
                  - repeated
                  - late_ok
                  - seen
                  - paged
                  - responding
                  - reached_patient
                  - reached_caregiver
                  - called_ambulance
                  - told_cardiologist
                  - closed
                  - cancelled
              at:
                type: string
                format: date-time
              by:
                anyOf:
                  - $ref: "#/components/schemas/Person"
                  - type: "null"
              trigger:
                anyOf:
                  - type: string
                    enum:
                      - manual
                      - fall
                      - erratic_hr
                  - type: "null"
            required:
              - kind
              - at
              - by
        revision:
          type: number
      required:
        - id
        - patientId
        - patientName
        - trigger
        - status
        - symptoms
        - lat
        - lng
        - locatedAt
        - createdAt
        - deadline
        - raisedAt
        - endedAt
        - responder
        - awaitsResponse
        - lastPagedAt
        - outcome
        - timeline
        - revision
    Message:
      type: object
      properties:
        id:
          type: string
          format: uuid
        threadId:
          type: string
          format: uuid
        position:
          type: number
        sender:
          $ref: "#/components/schemas/Person"
        text:
          type: string
        sentAt:
          type: string
          format: date-time
      required:
        - id
        - threadId
        - position
        - sender
        - text
        - sentAt
    Order:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        patientName:
          type: string
        patientPhone:
          type: string
        kind:
          type: string
          enum:
            - medicine
            - lab_test
        items:
          type: array
          items:
            type: object
            properties:
              name:
                type: string
                minLength: 1
                maxLength: 210
              rxcui:
                default: null
                anyOf:
                  - type: string
                    pattern: ^\d{1,10}$
                  - type: "null"
              qty:
                type: integer
                minimum: 1
                maximum: 999
              prescriptionId:
                default: null
                anyOf:
                  - type: string
                    format: uuid
                  - type: "null"
              prescribedAs:
                type:
                  - string
                  - "null"
              discontinued:
                type: boolean
            required:
              - name
              - rxcui
              - qty
              - prescriptionId
              - prescribedAs
              - discontinued
        address:
          type: string
        discountPct:
          type: integer
          minimum: 0
          maximum: 50
        status:
          type: string
          enum:
            - requested
            - confirmed
            - dispatched
            - delivered
            - cancelled
        timeline:
          type: array
          items:
            type: object
            properties:
              status:
                type: string
                enum:
                  - requested
                  - confirmed
                  - dispatched
                  - delivered
                  - cancelled
              at:
                type: string
                format: date-time
              by:
                anyOf:
                  - type: string
                    enum:
                      - patient
                      - caregiver
                      - cardiologist
                      - coach
                      - care_manager
                  - type: "null"
            required:
              - status
              - at
              - by
        refillEveryDays:
          type:
            - number
            - "null"
        nextRefillAt:
          anyOf:
            - type: string
              format: date
            - type: "null"
        refillOfId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        leftOut:
          type: array
          items:
            type: string
        appointmentId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - patientId
        - patientName
        - patientPhone
        - kind
        - items
        - address
        - discountPct
        - status
        - timeline
        - refillEveryDays
        - nextRefillAt
        - refillOfId
        - leftOut
        - appointmentId
        - createdAt
    Patient:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
        dob:
          type: string
          format: date
        address:
          type: string
        condition:
          type: string
        allergies:
          type: string
        riskLevel:
          type: string
          enum:
            - low
            - moderate
            - high
        status:
          type: string
          enum:
            - active
            - paused
            - discharged
        enrolledAt:
          type: string
          format: date-time
        caregiverId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        cardiologistId:
          type: string
          format: uuid
        coachId:
          type: string
          format: uuid
        careManagerId:
          type: string
          format: uuid
        latest:
          type: object
          propertyNames:
            type: string
            enum:
              - blood_pressure
              - heart_rate
              - spo2
              - glucose
              - weight
              - steps
          additionalProperties:
            type: object
            properties:
              id:
                type: string
                format: uuid
              vital:
                type: string
                enum:
                  - blood_pressure
                  - heart_rate
                  - spo2
                  - glucose
                  - weight
                  - steps
              value:
                type: number
              diastolic:
                type:
                  - number
                  - "null"
              source:
                type: string
                enum:
                  - device
                  - manual
              takenAt:
                type: string
                format: date-time
              finding:
                anyOf:
                  - type: object
                    properties:
                      direction:
                        type: string
                        enum:
                          - high
                          - low
                      severity:
                        type: string
                        enum:
                          - warning
                          - critical
                      gain:
                        type:
                          - number
                          - "null"
                    required:
                      - direction
                      - severity
                  - type: "null"
            required:
              - id
              - vital
              - value
              - diastolic
              - source
              - takenAt
              - finding
        caregiver:
          anyOf:
            - type: object
              properties:
                id:
                  type: string
                  format: uuid
                name:
                  type: string
                role:
                  type: string
                  enum:
                    - patient
                    - caregiver
                    - cardiologist
                    - coach
                    - care_manager
                phone:
                  type: string
              required:
                - id
                - name
                - role
                - phone
            - type: "null"
        cardiologist:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            role:
              type: string
              enum:
                - patient
                - caregiver
                - cardiologist
                - coach
                - care_manager
            phone:
              type: string
          required:
            - id
            - name
            - role
            - phone
        coach:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            role:
              type: string
              enum:
                - patient
                - caregiver
                - cardiologist
                - coach
                - care_manager
            phone:
              type: string
          required:
            - id
            - name
            - role
            - phone
        careManager:
          type: object
          properties:
            id:
              type: string
              format: uuid
            name:
              type: string
            role:
              type: string
              enum:
                - patient
                - caregiver
                - cardiologist
                - coach
                - care_manager
            phone:
              type: string
          required:
            - id
            - name
            - role
            - phone
        ranges:
          type: object
          propertyNames:
            type: string
            enum:
              - systolic
              - diastolic
              - heart_rate
              - glucose
              - weight
              - spo2
              - steps
          additionalProperties:
            type: object
            properties:
              min:
                type: number
              max:
                type: number
            required:
              - min
              - max
      required:
        - id
        - name
        - phone
        - dob
        - address
        - condition
        - allergies
        - riskLevel
        - status
        - enrolledAt
        - caregiverId
        - cardiologistId
        - coachId
        - careManagerId
        - latest
        - caregiver
        - cardiologist
        - coach
        - careManager
        - ranges
    PlanItem:
      type: object
      properties:
        startsOn:
          type: string
          format: date
        endsOn:
          anyOf:
            - type: string
              format: date
            - type: "null"
        stoppedOn:
          anyOf:
            - type: string
              format: date
            - type: "null"
        id:
          type: string
          format: uuid
        planId:
          type: string
          format: uuid
        kind:
          type: string
          enum:
            - medication
            - diet
            - exercise
        text:
          type: string
        note:
          type: string
        frequency:
          type: string
          enum:
            - daily
            - weekly
        authorId:
          type: string
          format: uuid
        preset:
          anyOf:
            - type: string
              enum:
                - no_added_salt
                - half_plate_vegetables
                - whole_grains
                - dal
                - no_fried_snacks
                - chai_without_sugar
                - measure_oil
                - short_walk
                - walk
                - slow_breathing
                - chair_exercises
                - gentle_yoga
                - park_walk
            - type: "null"
        prescriptionId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        dose:
          anyOf:
            - type: object
              properties:
                time:
                  type: string
                  enum:
                    - morning
                    - afternoon
                    - night
                amount:
                  type: number
                  enum:
                    - 0
                    - 0.5
                    - 1
                    - 2
                food:
                  type: string
                  enum:
                    - after_food
                    - before_food
                    - with_food
                    - any_time
                knownAs:
                  type:
                    - string
                    - "null"
              required:
                - time
                - amount
                - food
                - knownAs
            - type: "null"
      required:
        - startsOn
        - endsOn
        - stoppedOn
        - id
        - planId
        - kind
        - text
        - note
        - frequency
        - authorId
        - preset
        - prescriptionId
        - dose
    Prescription:
      type: object
      properties:
        startsOn:
          type: string
          format: date
        endsOn:
          anyOf:
            - type: string
              format: date
            - type: "null"
        stoppedOn:
          anyOf:
            - type: string
              format: date
            - type: "null"
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        drug:
          type: object
          properties:
            name:
              type: string
              minLength: 1
              maxLength: 160
            rxcui:
              default: null
              anyOf:
                - type: string
                  pattern: ^\d{1,10}$
                - type: "null"
            knownAs:
              default: null
              anyOf:
                - type: string
                  minLength: 1
                  maxLength: 80
                - type: "null"
          required:
            - name
            - rxcui
            - knownAs
        strength:
          type: string
        doses:
          anyOf:
            - type: object
              propertyNames:
                type: string
                enum:
                  - morning
                  - afternoon
                  - night
              additionalProperties:
                type: number
                enum:
                  - 0
                  - 0.5
                  - 1
                  - 2
              required:
                - morning
                - afternoon
                - night
            - type: "null"
        food:
          type: string
          enum:
            - after_food
            - before_food
            - with_food
            - any_time
        note:
          type: string
        authorId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
      required:
        - startsOn
        - endsOn
        - stoppedOn
        - id
        - patientId
        - drug
        - strength
        - doses
        - food
        - note
        - authorId
        - createdAt
    Reading:
      type: object
      properties:
        id:
          type: string
          format: uuid
        patientId:
          type: string
          format: uuid
        measurementId:
          type: string
          format: uuid
        type:
          type: string
          enum:
            - systolic
            - diastolic
            - heart_rate
            - glucose
            - weight
            - spo2
            - steps
        value:
          type: number
        unit:
          type: string
        source:
          type: string
          enum:
            - device
            - manual
        deviceId:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        ecgStripRef:
          anyOf:
            - type: string
              format: uuid
            - type: "null"
        takenAt:
          type: string
          format: date-time
        receivedAt:
          type: string
          format: date-time
        outOfRange:
          type: boolean
        finding:
          anyOf:
            - type: object
              properties:
                direction:
                  type: string
                  enum:
                    - high
                    - low
                severity:
                  type: string
                  enum:
                    - warning
                    - critical
                gain:
                  type:
                    - number
                    - "null"
              required:
                - direction
                - severity
            - type: "null"
      required:
        - id
        - patientId
        - measurementId
        - type
        - value
        - unit
        - source
        - deviceId
        - ecgStripRef
        - takenAt
        - receivedAt
        - outOfRange
        - finding
    Refusal:
      type: object
      properties:
        code:
          type: string
          enum:
            - invalid
            - too_large
            - unauthenticated
            - forbidden
            - not_found
            - not_enrolled
            - wrong_code
            - code_expired
            - resend_too_soon
            - rate_limited
            - sms_failed
            - phone_in_use
            - id_in_use
            - already_refilled
            - already_saved
            - wrong_status
            - not_editable
            - plan_full
            - slot_taken
            - room_closed
            - ticket_expired
            - unavailable
            - server_error
        message:
          type: string
        fields:
          type: object
          propertyNames:
            type: string
          additionalProperties:
            type: string
            enum:
              - required
              - invalid
              - too_long
              - too_low
              - too_high
              - not_a_number
              - ambiguous_number
              - not_whole
              - systolic_not_above_diastolic
              - incomplete_blood_pressure
              - not_above_lowest
              - not_in_mg_dl
              - repeated
              - in_future
              - too_old
              - in_past
              - over_a_year_away
              - invalid_phone
              - invalid_code
              - phone_in_use
              - unknown_staff
              - consent_required
              - unit_required
              - dose_required
              - ends_before_start
              - not_on_plan
      required:
        - code
        - message
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        role:
          type: string
          enum:
            - patient
            - caregiver
            - cardiologist
            - coach
            - care_manager
        phone:
          type: string
        language:
          type: string
          enum:
            - en
            - hi
        createdAt:
          type: string
          format: date-time
      required:
        - id
        - name
        - role
        - phone
        - language
        - createdAt
  responses:
    Refusal:
      description: Any 4xx or 5xx
      content:
        application/json:
          schema:
            $ref: "#/components/schemas/Refusal"
  securitySchemes:
    token:
      type: http
      scheme: bearer
